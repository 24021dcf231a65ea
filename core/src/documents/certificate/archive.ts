import { writeCsv } from '../../text/csv';
import { makePdf, type OnProgress, type PdfMaker } from '../files';
import { zipWriter } from '../zip';
import { indexRow, type IndexRow } from './indexRow';
import { certificateParts } from './pages';
import type { CertificateSource } from './source';

/**
 * Writes a ZIP of PDFs with a CSV index, holding one PDF at a time. Resolves to the number of pictures that were named
 * as missing. To stop it, throw from `onProgress`.
 */
export async function writeArchive<Key>(
  keys: readonly Key[],
  load: (key: Key) => Promise<CertificateSource>,
  pdfMaker: PdfMaker,
  write: (chunk: Uint8Array) => Promise<void>,
  onProgress?: OnProgress,
): Promise<number> {
  const zip = zipWriter(write);
  const rows: IndexRow[] = [];
  let lacking = 0;
  for (const [done, key] of keys.entries()) {
    const source = await load(key);
    const parts = certificateParts(source);
    const [files, missing]: [string[], string[]] = [[], []];
    for (const [n, part] of parts.entries()) {
      const pdf = await makePdf(part, pdfMaker, (fraction) =>
        onProgress?.((done + (n + fraction) / parts.length) / keys.length),
      );
      files.push(await zip.add(pdf.name, pdf.bytes));
      missing.push(...pdf.missing);
    }
    lacking += missing.length;
    rows.push(indexRow(source, files, missing));
  }
  await zip.add('Index.csv', writeCsv([Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))]));
  await zip.end();
  return lacking;
}
