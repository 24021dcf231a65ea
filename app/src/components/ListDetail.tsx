import type { Id } from '@hvac/core/records/common';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from './Layout';
import { EmptyState } from './States';
import { colours } from '../constants/theme';
import { PlacementContext, type Placement } from '../navigation/placement';
import type { RouteName } from '../navigation/routes';
import { nav } from '../navigation/useNav';

export const ScreensContext = createContext<Partial<Record<RouteName, ComponentType>>>({});

interface Props {
  detail: 'CertificateDetail' | 'Customer' | 'Thread';
  /** Shown beside the list until something is chosen. */
  prompt: string;
  children: (open: (id: Id) => void, selected: Id | null) => ReactNode;
}

/** A list whose rows open a new screen on a phone, and a pane beside it in a wide window. */
export function ListDetail({ detail, prompt, children }: Props): ReactElement {
  const wide = useWide();
  const Detail = useContext(ScreensContext)[detail];
  const [selected, select] = useState<Id | null>(null);
  const placement = useMemo<Placement>(
    () => ({ canGoBack: false, aboveTabBar: false, pane: { params: { id: selected }, close: () => select(null) } }),
    [selected],
  );
  return (
    <View style={styles.both}>
      <View style={wide ? styles.list : styles.fill}>
        {wide ? children(select, selected) : children((id) => nav.go(detail, { id }), null)}
      </View>
      {wide && (
        <View style={[styles.fill, !selected && styles.middle]}>
          {selected && Detail ? (
            <PlacementContext key={selected} value={placement}>
              <Detail />
            </PlacementContext>
          ) : (
            <EmptyState icon="touch-app" title="Nothing chosen" message={prompt} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: 'row', backgroundColor: colours.page },
  list: { width: 390, borderRightWidth: 1, borderRightColor: colours.border },
  fill: { flex: 1 },
  middle: { justifyContent: 'center' },
});
