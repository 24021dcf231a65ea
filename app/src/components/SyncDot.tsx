import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { colours } from '../constants/theme';
import { useOpenClient } from '../store/client';
import { useReadOnly } from '../store/team/readOnly';
import { captionOf, type SyncState } from '../store/syncCaption';
import type { Client } from '../sync/types';
import { Row } from './Layout';
import { Text } from './Text';

const COLOURS: Record<SyncState, string> = {
  synced: colours.success,
  busy: colours.accent,
  offline: colours.inputBorder,
  trouble: colours.danger,
};

function Status({ client }: { client: Client }): ReactElement {
  const [caption, state] = useStore(client.sync.status, useShallow(captionOf));
  const readOnly = useReadOnly();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: COLOURS[state] }]} />
      <Text variant="small" numberOfLines={2} style={styles.caption} testID="sync-status">
        {caption}
      </Text>
      {readOnly && (
        <Text variant="small" numberOfLines={1} colour={colours.accentText}>
          · Read-only
        </Text>
      )}
    </Row>
  );
}

export function SyncDot(): ReactElement | null {
  const client = useOpenClient((state) => state.client);
  return client && <Status client={client} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 }, caption: { flexShrink: 1 } });
