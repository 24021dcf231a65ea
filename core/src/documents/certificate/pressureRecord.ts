import type { PressureRecord } from '../../certificates/records';
import { recordFingerprint } from '../../certificates/stages/held';
import { withdrawalText } from '../../certificates/stages/wording';
import { formatDate } from '../../dates/dates';
import { fileStem } from '../fileName';
import { splitIntoFiles, type PdfPart } from '../files';
import { layOut } from '../layout/sheets';
import { cover } from './cover';
import { sectionBlocks } from './sections';
import { signOff } from './signOff';

/** A signed pressure test as a document of its own, made from its record alone. */
export function pressureRecordPart(record: PressureRecord): PdfPart {
  const { wording, company, signatures, withdrawn } = record;
  const { title, labels, parties, sections } = wording;
  const fingerprint = recordFingerprint(record);
  const stationery = {
    brand: company,
    title,
    reference: `${labels.fingerprint} ${fingerprint}`,
    registration: labels.registration,
    marking: withdrawn ? labels.superseded : undefined,
  };
  const pages = layOut(stationery, [
    ...cover(wording, fingerprint, withdrawn ? [withdrawalText(record)] : []),
    ...sectionBlocks(sections).technical,
    signOff(wording.signOff, signatures, wording.signOff.notes),
  ]);
  return splitIntoFiles(fileStem(title, parties[0]?.lines[0] ?? '', fingerprint), title, pages)[0];
}

/** The company's own template speaks of certificates, so it is not used. */
export function pressureRecordEmail(
  { wording, company, doneOn }: PressureRecord,
  sender: string,
): { subject: string; body: string } {
  const paragraphs = [
    `Dear ${wording.parties[0]?.lines[0] ?? ''},`,
    `Please find attached the record of the pressure test of ${formatDate(doneOn)}. It is not the commissioning certificate, which is issued separately.`,
    ['Kind regards,', sender, company.name, company.phone].filter(Boolean).join('\n'),
  ];
  return { subject: `${wording.title} from ${company.name}`, body: paragraphs.join('\n\n') };
}
