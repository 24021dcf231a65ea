import type { ComponentType } from 'react';

/** An area's screens, each loaded when it is first opened. Params are ids, never whole records. */
export type ScreenMap<Params> = { [Name in keyof Params]: () => Promise<{ default: ComponentType }> };
