import { labelContent, type LabelContent } from '@hvac/core/labels/content';
import { printerBytes, type PrinterLanguage } from '@hvac/core/labels/languages';
import { layOutLabel, type LabelLayout, type LabelSize, type QrModules } from '@hvac/core/labels/layout';
import { sendJob } from '@hvac/core/labels/link';
import type { LabelPage } from '@hvac/core/labels/page';
import { qrText } from '@hvac/core/labels/token';
import type { Id } from '@hvac/core/records/common';
import { actorOf } from '../../data/certificates/actor';
import { getSurvivor } from '../../data/customers/survivors';
import { onDemand } from '../../onDemand';
import type { FoundPrinter } from '../../platform/bluetooth';
import { printHtml } from '../../platform/print';
import { loadQrDrawing } from '../../platform/qr';
import { getClient } from '../client';
import { useLive, type Live } from '../live';

/** Kept on this device. */
export interface LabelSettings {
  printer: FoundPrinter | null;
  language: PrinterLanguage;
  size: LabelSize;
}

export interface UnitLabel {
  content: LabelContent;
  modules: QrModules;
}

const SETTING = 'labelPrinter';
const DEFAULTS: LabelSettings = { printer: null, language: 'zpl', size: 'medium' };

// A build without the native Bluetooth module can still print through the system.
const loadBluetooth = onDemand(() => import('../../platform/bluetooth'));

async function encodeQr(text: string): Promise<QrModules> {
  return (await loadQrDrawing()).qrModules(text);
}

export function useLabelSettings(): Live<LabelSettings> {
  return useLive(['setting'], async ({ records }) => ({
    ...DEFAULTS,
    ...(await records.setting<LabelSettings>(SETTING)),
  }));
}

export function saveLabelSettings(change: Partial<LabelSettings>): Promise<void> {
  return getClient().records.transaction(async (writer) =>
    writer.setSetting(SETTING, { ...(await writer.setting<LabelSettings>(SETTING)), ...change }),
  );
}

export function useUnitLabel(unitId: Id): Live<UnitLabel | null> {
  return useLive(
    ['unit', 'site', 'company'],
    async ({ records, companyId }) => {
      const unit = await getSurvivor(records, 'unit', unitId);
      const company = await records.get('company', companyId);
      if (!unit || !company) return null;
      const region = (await getSurvivor(records, 'site', unit.body.siteId))?.body.region ?? 'GB';
      return {
        content: labelContent(unit.body, region, company.body),
        modules: await encodeQr(qrText(unit.body.qrToken)),
      };
    },
    [unitId],
  );
}

export async function findPrinters(): Promise<FoundPrinter[]> {
  return (await loadBluetooth()).findPrinters();
}

export async function printOverBluetooth(
  layout: LabelLayout,
  printer: FoundPrinter,
  language: PrinterLanguage,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const job = printerBytes(layout, language);
  await sendJob(await (await loadBluetooth()).connectPrinter(printer), job, onProgress);
}

export async function testLabel(size: LabelSize): Promise<LabelLayout> {
  const content = {
    company: 'Test label',
    phone: 'Printer works',
    model: 'ABCDEFGHIJKLM',
    serial: '0123456789',
    gas: [],
  };
  return layOutLabel(content, await encodeQr('TEST LABEL PRINTED'), size);
}

/** False when the user is known to have cancelled. */
export function printThroughSystem({ html, paper }: LabelPage): Promise<boolean> {
  return printHtml(html, paper);
}

export async function recordLabelPrinted(certificateId: Id, detail: string): Promise<void> {
  const client = getClient();
  const { memberName, at } = await actorOf(client, client.records);
  await client.records.put('certificateEvent', client.newId(), {
    certificateId,
    action: 'labelPrinted',
    memberName,
    at,
    detail,
  });
}
