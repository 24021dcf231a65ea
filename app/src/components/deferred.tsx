import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Loading } from './States';

/**
 * A component whose code loads when it is first drawn. `React.lazy` would hold its fallback for 300 ms however soon
 * the code arrived, and would never try again after one failure.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let cached: ComponentType<Props> | undefined;
  return function Deferred(props: Props): ReactElement {
    const [{ Loaded, error }, settle] = useState<{ Loaded?: ComponentType<Props>; error?: unknown }>({
      Loaded: cached,
    });
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (module) => settle({ Loaded: (cached = module.default) }),
        (failure: unknown) => settle({ error: failure }),
      );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : <Loading />;
  };
}
