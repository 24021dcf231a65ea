import { monthsAfter } from '@hvac/core/dates/dates';
import { readCustomerCsv, type CustomerCsv } from '@hvac/core/imports/customers';
import { MAX_CSV_BYTES, TOO_LARGE } from '@hvac/core/imports/table';
import { CSV_MIME, writeCsv } from '@hvac/core/text/csv';
import { importCustomers, planImport, type ImportPlan } from '../../data/imports/importCustomers';
import { pickFile } from '../../platform/documents';
import { saveFile } from '../../platform/share';
import { getClient } from '../client';
import { today } from '../today';

export { serviceDateOf } from '../../data/imports/importCustomers';

export interface ImportPreview extends CustomerCsv, Pick<ImportPlan, 'added' | 'updated'> {
  fileName: string;
}

/** Null when the user cancels. Any file can be picked, because phones label CSV files in many ways. */
export async function previewImport(): Promise<ImportPreview | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > MAX_CSV_BYTES) throw new Error(TOO_LARGE);
  const client = getClient();
  const csv = readCustomerCsv(await file.read());
  const { added, updated, problems } = await planImport(client.records, client, csv.rows);
  const inOrder = [...csv.problems, ...problems].sort((a, b) => (a.line ?? 0) - (b.line ?? 0));
  return { ...csv, problems: inOrder, added, updated, fileName: file.name };
}

export function commitImport({ rows }: ImportPreview): Promise<ImportPlan> {
  return importCustomers(getClient(), rows);
}

export function saveProblems({ problems }: ImportPreview): Promise<void> {
  const bytes = writeCsv([['Row', 'Problem'], ...problems.map(({ line, message }) => [line, message])]);
  return saveFile({ name: 'Import problems.csv', mime: CSV_MIME, bytes });
}

export function saveTemplate(): Promise<void> {
  const example = {
    Customer: 'Example Dental',
    Email: 'office@example.com',
    Phone: '0113 496 0000',
    'Site address': '12 Mill Lane, Leeds, LS1 4AB',
    Manufacturer: 'Daikin',
    Model: 'RXM35R5V1B',
    'Serial number': 'J012345',
    'Unit location': 'Rear wall',
    Refrigerant: 'R32',
    'Charge (kg)': 0.76,
    'Next service': monthsAfter(today(), 6),
    'Service interval (months)': 12,
    'Next leak check': null,
  };
  const bytes = writeCsv([Object.keys(example), Object.values(example)]);
  return saveFile({ name: 'Customer import template.csv', mime: CSV_MIME, bytes });
}
