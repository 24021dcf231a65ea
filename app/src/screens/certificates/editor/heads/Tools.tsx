import type { TableKey } from '@hvac/core/certificates/heads/lines';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { deferred } from '../../../../components/deferred';
import { Row } from '../../../../components/Layout';
import { onDemand } from '../../../../onDemand';
import { copiedText } from '../../../../store/certificates/heads';
import { SeveralSheet } from './SeveralSheet';

const loadPaste = onDemand(() => import('./PasteSheet'));
const loadScan = onDemand(() => import('./HeadScan'));
const PasteSheet = deferred(loadPaste, (code) => code.default);
const HeadScan = deferred(loadScan, (code) => code.default);

export type Tool = { name: 'several' | 'scan' } | { name: 'paste'; text: string };

interface Props {
  table: TableKey;
  tool: Tool | null;
  onTool(tool: Tool | null): void;
}

/** The ways to enter many heads at once. */
export function Tools({ table, tool, onTool }: Props): ReactElement {
  const readings = table === 'headReadings';
  const close = (): void => onTool(null);
  const paste = async (): Promise<void> => onTool({ name: 'paste', text: await copiedText() });
  return (
    <>
      <Row wrap spread gap="none">
        {readings ? (
          <Button variant="link" icon="content-paste" label="Paste readings" onPress={paste} />
        ) : (
          <>
            <Button variant="link" icon="library-add" label="Add several" onPress={() => onTool({ name: 'several' })} />
            <Button variant="link" icon="content-paste" label="Paste" aria-label="Paste indoor units" onPress={paste} />
            <Button
              variant="link"
              icon="qr-code-scanner"
              label="Scan"
              aria-label="Scan indoor units"
              onPress={() => onTool({ name: 'scan' })}
            />
          </>
        )}
      </Row>
      {tool?.name === 'several' && <SeveralSheet onClose={close} />}
      {tool?.name === 'paste' && <PasteSheet copied={tool.text} readings={readings} onClose={close} />}
      {tool?.name === 'scan' && <HeadScan onClose={close} />}
    </>
  );
}
