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
  { command: 'savePdf', label: 'Save PDF', icon: 'download' },
  { command: 'sharePdf', label: 'Share', icon: 'share' },
  { command: 'printPdf', label: 'Print', icon: 'print' },
] as const;

/** With `recordId`, they act on that signed pressure test of the certificate's. */
export function DocumentActions({ id, recordId }: { id: Id; recordId?: Id }): ReactElement {
  const { run, busy, progress } = useStoppableWork('Making the PDF');
  return (
    <Stack gap="sm">
      <Row wrap>
        {ACTIONS.map(({ command, ...button }) => (
          <Button
            key={command}
            variant="outline"
            {...button}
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
