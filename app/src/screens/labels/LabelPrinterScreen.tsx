import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choice';
import { Card, Row, Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import type { FoundPrinter } from '../../platform/bluetooth';
import { toast } from '../../store/feedback';
import {
  findPrinters,
  printOverBluetooth,
  saveLabelSettings,
  testLabel,
  useLabelSettings,
} from '../../store/labels/labels';
import { LabelSizeChips } from './LabelSizeChips';
import { usePrinterWork } from './usePrinterWork';

const PROFILES = [
  { value: 'zpl', label: 'ZPL' },
  { value: 'tspl', label: 'TSPL' },
  { value: 'escPos', label: 'ESC/POS' },
] as const;

function PrinterChoice({ printer }: { printer: FoundPrinter | null }): ReactElement {
  const [found, setFound] = useState<FoundPrinter[] | null>(null);
  const search = usePrinterWork();

  async function use(chosen: FoundPrinter): Promise<void> {
    await saveLabelSettings({ printer: chosen });
    setFound(null);
  }

  return (
    <Section title="Bluetooth printer">
      <Card gap="sm">
        <Text variant="heading">{printer?.name ?? 'No printer chosen'}</Text>
        {!printer && <Text variant="muted">Turn the printer on and keep it close.</Text>}
        <Row>
          <Button
            grow
            variant={printer ? 'outline' : 'primary'}
            icon="bluetooth-searching"
            label={printer ? 'Change' : 'Find printers'}
            onPress={() => search.run(async () => setFound(await findPrinters()))}
          />
          {printer && (
            <Button grow variant="danger" label="Forget" onPress={() => saveLabelSettings({ printer: null })} />
          )}
        </Row>
      </Card>
      {search.status}
      {found?.length === 0 && (
        <Notice>No printer was found. Check that it is on and not connected to another phone.</Notice>
      )}
      {found?.length ? (
        <MenuGroup>
          {found.map((each) => (
            <MenuRow
              key={each.id}
              icon="bluetooth"
              label={each.name}
              detail="Use this printer"
              onPress={() => use(each)}
            />
          ))}
        </MenuGroup>
      ) : null}
    </Section>
  );
}

export default function LabelPrinterScreen(): ReactElement {
  const live = useLabelSettings();
  const printing = usePrinterWork();
  const settings = live.data;

  async function printTest(onProgress: (fraction: number) => void): Promise<void> {
    if (!settings?.printer) return;
    await printOverBluetooth(await testLabel(settings.size), settings.printer, settings.language, onProgress);
    toast('Test label sent');
  }

  const footer = (
    <>
      {printing.status}
      <Button
        variant="accent"
        icon="print"
        label="Print a test label"
        disabled={!settings?.printer}
        onPress={() => printing.run(printTest)}
      />
    </>
  );
  return (
    <Screen title="Label printer" footer={footer}>
      <Loaded live={live}>
        {({ printer, language, size }) => (
          <>
            <PrinterChoice printer={printer} />
            <Section title="Labels">
              <Card>
                <Chips
                  label="Printer profile"
                  hint="ZPL for Zebra, TSPL for TSC and most small label printers, ESC/POS for receipt printers. If the test label is blank or garbled, try another."
                  options={PROFILES}
                  value={language}
                  onChange={(chosen) => saveLabelSettings({ language: chosen })}
                />
                <LabelSizeChips value={size} />
              </Card>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
