import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** What Poppler and qpdf make of a PDF. */
export function readPdf(bytes) {
  const folder = mkdtempSync(join(tmpdir(), 'hvac-pdf-'));
  const path = join(folder, 'read.pdf');
  writeFileSync(path, bytes);
  const complaints = [];
  function run(program, ...args) {
    const { stdout, stderr, status, error } = spawnSync(program, args, { encoding: 'utf8', maxBuffer: 1e8 });
    if (status !== 0 || stderr) complaints.push(`${program}: ${error ?? stderr}`);
    return stdout;
  }
  run('qpdf', '--check', path);
  const info = run('pdfinfo', '-l', '9999', path);
  const pages = run('pdftotext', '-raw', path, '-')
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
  const listed = (program, ...args) =>
    run(program, ...args, path)
      .trim()
      .split('\n')
      .slice(2)
      .map((row) => row.trim().split(/\s+/));
  const images = listed('pdfimages', '-list')
    .filter(([, , kind]) => kind === 'image')
    .map(([page, , , width, height]) => ({ page: Number(page), width: Number(width), height: Number(height) }));
  const embedded = listed('pdffonts').map((row) => row.at(-5) === 'yes');
  rmSync(folder, { recursive: true });
  return {
    complaints,
    pages,
    text: pages.join('\n'),
    pageCount: pages.length,
    sizes: [...info.matchAll(/size: +([\d.]+) x ([\d.]+) pts/g)].map(([, across, down]) => [
      Math.round(+across),
      Math.round(+down),
    ]),
    title: /^Title: +(.*)$/m.exec(info)?.[1],
    images,
    fontsEmbedded: embedded.every(Boolean),
  };
}
