/**
 * Draws certificates' pages in WebKitGTK, whose engine is the iPhone's, and reports text that leaves its place.
 * Needs Debian's webkit2gtk-driver and xvfb: `xvfb-run -a npx tsx e2e/tools/check-webkit.ts`.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import fc from 'fast-check';
import { certificatePages } from '../../core/src/documents/certificate/pages';
import { withPictures } from '../../core/src/documents/files';
import { PAGE } from '../../core/src/documents/layout/marks';
import { toHtml } from '../../core/src/documents/render/html';
import { awkwardSource } from '../../core/test/awkwardCertificates';
import { multiCertificate, splitCertificate, vrfCertificate } from '../../core/test/certificates';
import { fonts, mediaStore, sourceOf } from '../../core/test/documents';
import { drawnFaults } from '../support/printing';

const spare = createServer().listen(0, '127.0.0.1');
await once(spare, 'listening');
const { port } = spare.address() as AddressInfo;
spare.close();

async function ask<T>(method: string, path: string, body?: object): Promise<T> {
  const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: body && JSON.stringify(body) });
  const { value } = (await response.json()) as { value: T };
  if (!response.ok) throw new Error(JSON.stringify(value));
  return value;
}

const MEASURE = `return {
  faults: (${drawnFaults})(),
  tallest: Math.max(...[...document.querySelectorAll('.page')].map((page) => page.offsetHeight / page.offsetWidth)),
}`;

const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
const folder = mkdtempSync(join(tmpdir(), 'hvac-webkit-'));
try {
  await sleep(2000);
  const { sessionId } = await ask<{ sessionId: string }>('POST', '/session', { capabilities: {} });
  const usual = [splitCertificate, multiCertificate, vrfCertificate].map((job) => sourceOf(job()));
  for (const [n, source] of [...usual, ...fc.sample(awkwardSource, { seed: 4, numRuns: 12 })].entries()) {
    const pages = certificatePages(source);
    const file = join(folder, `${n}.html`);
    writeFileSync(file, toHtml(await withPictures({ title: 'Check', pages }, mediaStore().pdfMaker), fonts));
    await ask('POST', `/session/${sessionId}/url`, { url: pathToFileURL(file).href });
    const { faults, tallest } = await ask<{ faults: string[]; tallest: number }>(
      'POST',
      `/session/${sessionId}/execute/sync`,
      { script: MEASURE, args: [] },
    );
    if (tallest > PAGE.height / PAGE.width) faults.push('A page is taller than the paper');
    console.log(`Certificate ${n + 1}, ${pages.length} pages: ${faults.join('; ') || 'no faults'}`);
    if (faults.length > 0) process.exitCode = 1;
  }
  await ask('DELETE', `/session/${sessionId}`);
} finally {
  driver.kill();
  rmSync(folder, { recursive: true });
}
