import { createContext, useContext } from 'react';

export interface Placement {
  canGoBack: boolean;
  aboveTabBar: boolean;
  /** Set for a detail screen that stands beside its list, and so has no route of its own. */
  pane?: { params: object; close(): void };
}

export const PlacementContext = createContext<Placement>({ canGoBack: false, aboveTabBar: false });

/** Where the screen that is being drawn stands. */
export function usePlacement(): Placement {
  return useContext(PlacementContext);
}
