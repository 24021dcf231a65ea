import { layOutLabel, type LabelLayout } from '@hvac/core/labels/layout';
import { LABELS_ON_SHEET, sheetPage, singlePage } from '@hvac/core/labels/page';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Segmented } from '../../components/Choice';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { Select } from '../../components/Select';
import { Loaded } from '../../components/States';
import { useNav, useParams } from '../../navigation/useNav';
import { toast } from '../../store/feedback';
import {
  printOverBluetooth,
  printThroughSystem,
  recordLabelPrinted,
  useLabelSettings,
  useUnitLabel,
} from '../../store/labels/labels';
import { LabelPreview } from './LabelPreview';
import { LabelSizeChips } from './LabelSizeChips';
import { usePrinterWork } from './usePrinterWork';

const WAYS = [
  { value: 'single', label: 'One label' },
  { value: 'sheet', label: 'A4 sheet' },
  { value: 'bluetooth', label: 'Bluetooth' },
] as const;

const EVERY_PLACE = Array.from({ length: LABELS_ON_SHEET }, (_, place) => place);
const PLACES = EVERY_PLACE.map((place) => ({
  value: String(place),
  label: `Row ${Math.floor(place / 2) + 1}, ${place % 2 ? 'right' : 'left'}`,
}));

export default function PrintLabelScreen(): ReactElement {
  const nav = useNav();
  const { unitId, certificateId } = useParams('PrintLabel');
  const live = useUnitLabel(unitId);
  const { printer, language = 'zpl', size = 'medium' } = useLabelSettings().data ?? {};
  const [chosenWay, setWay] = useState<(typeof WAYS)[number]['value'] | null>(null);
  const [place, setPlace] = useState<string | null>('0');
  const printing = usePrinterWork();
  const way = chosenWay ?? (printer ? 'bluetooth' : 'single');
  const layout = live.data && layOutLabel(live.data.content, live.data.modules, way === 'sheet' ? 'medium' : size);

  async function print(label: LabelLayout, onProgress: (fraction: number) => void): Promise<void> {
    let sentTo = 'System print service';
    if (way === 'bluetooth') {
      if (!printer) return nav.go('LabelPrinter');
      await printOverBluetooth(label, printer, language, onProgress);
      sentTo = printer.name;
      toast(`Label sent to ${sentTo}`);
    } else {
      const page = way === 'single' ? singlePage(label) : sheetPage(label, place ? [Number(place)] : EVERY_PLACE);
      if (!(await printThroughSystem(page))) return;
    }
    if (certificateId) await recordLabelPrinted(certificateId, sentTo);
  }

  const footer = layout && (
    <>
      {printing.status}
      <Button
        variant="accent"
        icon="print"
        label={way === 'bluetooth' && !printer ? 'Set up a printer' : 'Print label'}
        onPress={() => printing.run((onProgress) => print(layout, onProgress))}
      />
    </>
  );
  return (
    <Screen title="Print QR label" footer={footer}>
      <Loaded live={{ ...live, data: layout }} what="unit">
        {(label) => (
          <>
            <LabelPreview layout={label} />
            <Segmented label="Print on" options={WAYS} value={way} onChange={setWay} />
            {way === 'sheet' ? (
              <Select
                label="Place on the sheet"
                hint="For sheets of ten 99.1 × 57 mm labels. Print at 100% scale."
                placeholder="All ten"
                options={PLACES}
                value={place}
                onChange={setPlace}
              />
            ) : (
              <LabelSizeChips
                value={size}
                hint={
                  label.showsGas || !live.data?.content.gas.length
                    ? undefined
                    : 'The F-Gas details need a larger label.'
                }
              />
            )}
            {way === 'bluetooth' && printer && (
              <MenuGroup>
                <MenuRow
                  icon="bluetooth"
                  label={printer.name}
                  detail="Printer settings"
                  onPress={() => nav.go('LabelPrinter')}
                />
              </MenuGroup>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
