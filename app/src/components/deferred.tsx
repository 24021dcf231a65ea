import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import type { OnDemand } from '../onDemand';
import { Loading } from './States';

/**
 * Draws a component from code that loads on demand. `React.lazy` would hold its fallback for 300 ms however soon the
 * code arrived, and would never try again after one failure.
 */
export function deferred<Code, Props extends object>(
  load: OnDemand<Code>,
  pick: (code: Code) => ComponentType<Props>,
): ComponentType<Props> {
  return function Deferred(props: Props): ReactElement {
    const [{ code, error }, settle] = useState<{ code?: Code; error?: unknown }>({ code: load.loaded });
    useEffect(() => {
      if (code) return;
      load().then(
        (loaded) => settle({ code: loaded }),
        (failure: unknown) => settle({ error: failure }),
      );
    }, [code]);
    if (error) throw error;
    return code ? createElement(pick(code), props) : <Loading />;
  };
}
