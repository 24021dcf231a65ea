import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { space } from '../../constants/theme';
import { useNav } from '../../navigation/useNav';
import { documentEngine } from '../../store/documents/documents';
import { useStoppableWork } from '../../components/useStoppableWork';

const ACTIONS = [
  { command: 'savePdf', label: 'Save PDF', ofRecord: 'Save record', icon: 'download' },
  { command: 'sharePdf', label: 'Share', ofRecord: 'Share record', icon: 'share' },
  { command: 'printPdf', label: 'Print', ofRecord: 'Print record', icon: 'print' },
] as const;

/** With `recordId`, they act on that signed pressure test of the certificate's. */
export function DocumentActions({ id, recordId }: { id: Id; recordId?: Id }): ReactElement {
  const { run, busy, progress } = useStoppableWork('Making the PDF');
  return (
    <Stack gap="sm">
      <Row wrap>
        {ACTIONS.map(({ command, label, ofRecord, icon }) => (
          <Button
            key={command}
            variant="outline"
            icon={icon}
            label={recordId ? ofRecord : label}
            disabled={busy}
            style={styles.action}
            onPress={() => run(async (onProgress) => (await documentEngine())[command](id, onProgress, recordId))}
          />
        ))}
      </Row>
      {progress}
    </Stack>
  );
}

export function EmailButton({ id }: { id: Id }): ReactElement {
  const nav = useNav();
  return (
    <Button variant="accent" icon="mail" label="Email PDF" onPress={() => nav.go('EmailCertificates', { ids: [id] })} />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.xs, gap: space.xs } });
