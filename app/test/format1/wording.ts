import { certificateParts } from '@hvac/core/documents/certificate/pages';
import { makePdf } from '@hvac/core/documents/files';
import { toPdf } from '@hvac/core/documents/render/direct';
import { execFileSync } from 'node:child_process';
import { fonts } from '../../../core/test/documents';
import { certificateSource } from '../../src/data/documents/source';
import { fixture } from './company';

/** The text of a certificate's PDF and its annexes, read as the pinned text was. */
export async function textOf(client, source): Promise<string> {
  const maker = { readMedia: client.media.read, print: (pages) => toPdf(pages, fonts) };
  let text = '';
  for (const part of certificateParts(source)) {
    const { bytes, missing } = await makePdf(part, maker);
    if (missing.length > 0) throw new Error(`The PDF lacks ${missing.length} of its pictures.`);
    text += execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes, encoding: 'utf8' });
  }
  return text;
}

export const printedText = async (client, id: string) => textOf(client, await certificateSource(client, id));

export const pinnedText = (name: string): string => fixture(`certificates/${name}.txt`).toString();

/** What comes again on every page, so each wording of it counts once however many pages there are. */
const FURNITURE = [
  /(DRAFT|PENDING APPROVAL|REJECTED|SUPERSEDED) – .+/g,
  /Pennine Cooling Ltd is registered .+/g,
  /Pennine Cooling/g,
  /(Commissioning|Quick service|Comprehensive service) certificate/g,
  /(· )?Fingerprint \S+/g,
  /PC-\d+-\d+|DRAFT/g,
];

/** A heading that returns on a new page brings its subheading or column names with it. */
function withoutRepeatedHeads(text: string): string {
  const lines = text.split(/[\n\f]/).flatMap((line) => line.replace(/\s+/g, ' ').trim() || []);
  const continues = (line = '') => line.endsWith(' (continued)');
  return lines
    .filter((line, n) => !continues(line) && !(continues(lines[n - 1]) && lines.indexOf(line) < n))
    .join('\n');
}

/** Each word, figure and sign. A figure is split from its unit, since `pdftotext` can lose the space between. */
function wordsOf(text: string): string[] {
  let rest = withoutRepeatedHeads(text.replace(/Page \d+ of \d+/g, ''));
  const furniture = new Set<string>();
  for (const pattern of FURNITURE) rest = rest.replace(pattern, (found) => (furniture.add(found), ' '));
  return [...furniture, ...(rest.match(/\d+([.,]\d+)*|\p{L}+|\S/gu) ?? [])];
}

export const SAME_WORDS = { lost: [], added: [] };

/** The words and figures that differ between two printings, wherever on the pages they stand. */
export function changedWords(before: string, after: string): { lost: string[]; added: string[] } {
  const added = wordsOf(after);
  const lost = wordsOf(before).filter((word) => {
    const at = added.indexOf(word);
    if (at >= 0) added.splice(at, 1);
    return at < 0;
  });
  return { lost, added };
}
