import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { colours } from '../constants/theme';
import { useOpenClient } from '../store/client';
import { useReadOnly } from '../store/team/readOnly';
import type { Client, SyncStatus } from '../sync/types';
import { Row } from './Layout';
import { Text } from './Text';

function describe({ phase, unsent, needsAttention, problem }: SyncStatus): [caption: string, colour: string] {
  if (needsAttention > 0) return ['Needs attention', colours.danger];
  if (phase === 'unauthorised') return ['Signed out', colours.danger];
  if (phase === 'offline' && problem) return ['Sync paused', colours.accent];
  if (phase === 'offline') return [unsent > 0 ? `Offline · ${unsent} to send` : 'Offline', colours.inputBorder];
  return phase === 'syncing' || unsent > 0 ? ['Syncing', colours.accent] : ['Synced', colours.success];
}

function Status({ client }: { client: Client }): ReactElement {
  const [caption, colour] = useStore(client.sync.status, useShallow(describe));
  const readOnly = useReadOnly();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: colour }]} />
      <Text variant="small" numberOfLines={1} testID="sync-status">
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

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
