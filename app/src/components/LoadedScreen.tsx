import type { ReactNode } from 'react';
import { Screen } from './Screen';
import { Loaded, type LoadedProps } from './States';

/** For content that draws its own screen: until it can, there is still a header and a way back. */
export function LoadedScreen<T>({ title, ...loaded }: LoadedProps<T> & { title: string }): ReactNode {
  const content = <Loaded {...loaded} />;
  return loaded.live.data ? content : <Screen title={title}>{content}</Screen>;
}
