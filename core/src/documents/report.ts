import { proseRows, underTitle, wideFactRows, type Fact } from './layout/blocks';
import type { Page } from './layout/marks';
import { layOut, type Brand } from './layout/sheets';
import { WIDTH, type } from './layout/style';
import { tableBlock, type Table } from './layout/table';
import { textLines } from './layout/text';

/** A branded A4 document other than a certificate. Portrait, so a table reads best with seven columns or fewer. */
export interface Report {
  title: string;
  subtitle?: string;
  facts: readonly Fact[];
  tables: readonly Table[];
  note?: string;
}

export function reportPages(report: Report, brand: Brand): Page[] {
  const { title, subtitle = '', facts, tables, note = '' } = report;
  const reference = [title, subtitle].filter(Boolean).join(' · ');
  return layOut({ brand, title, reference, registration: 'F-Gas company certificate' }, [
    { rows: [...textLines(title, type.title, WIDTH), ...proseRows(subtitle)] },
    { rows: wideFactRows(facts) },
    ...tables.flatMap((table) => (table.title ? underTitle(table.title, [tableBlock(table)]) : tableBlock(table))),
    { rows: proseRows(note, WIDTH, type.label) },
  ]);
}
