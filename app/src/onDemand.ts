export interface OnDemand<Code> {
  (): Promise<Code>;
  /** Set once the code has arrived, so that `deferred` can draw it without a spinner. */
  loaded?: Code;
}

/**
 * The one way to keep code out of start-up: `onDemand(() => import('./heavy'))`. A load that fails is tried again at
 * the next call. Use it sparingly, since the web build moves whatever two such imports share back into start-up.
 */
export function onDemand<Code>(load: () => Promise<Code>): OnDemand<Code> {
  const get: OnDemand<Code> = async () => (get.loaded ??= await load());
  return get;
}
