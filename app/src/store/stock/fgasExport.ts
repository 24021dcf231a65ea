import { CSV_MIME, writeCsv } from '@hvac/core/text/csv';
import { fileStem } from '@hvac/core/documents/fileName';
import type { Id } from '@hvac/core/records/common';
import { logOf, statementOf } from '../../data/stock/sheets';
import { saveFile } from '../../platform/share';
import { getClient } from '../client';
import { saveReport } from '../documents/documents';

export async function saveFgasRecord(record: 'log' | 'statement', id: Id, format: 'pdf' | 'csv'): Promise<void> {
  const { name, report, csv } = await (record === 'log' ? logOf : statementOf)(getClient(), id);
  const stem = fileStem(...name);
  if (format === 'pdf') await saveReport(report, stem);
  else await saveFile({ name: `${stem}.csv`, mime: CSV_MIME, bytes: writeCsv(csv) });
}
