import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { certificatePages, certificateParts } from '../core/src/documents/certificate/pages';
import { makePdf } from '../core/src/documents/files';
import { toHtml } from '../core/src/documents/render/html';
import { awkwardSource } from '../core/test/awkwardCertificates';
import { multiCertificate, splitCertificate, vrfCertificate } from '../core/test/certificates';
import { faultsIn, fonts, mediaStore, sourceOf } from '../core/test/documents';
import { heatRecoveryCertificate } from '../core/test/heatRecovery';
import { readPdf } from '../core/test/readPdf';
import { drawnFaults, printWithChromium } from './support/printing';

// The phone's route: the HTML that expo-print is given, printed by the engine that Android uses.

const pressOn = (page, media) => ({
  ...media.pdfMaker,
  print: (printable) => printWithChromium(page, toHtml(printable, fonts)),
});

test('the printed HTML holds every value and picture, on the same pages as the direct PDF', async ({ page }) => {
  for (const job of [splitCertificate, multiCertificate, vrfCertificate, heatRecoveryCertificate]) {
    const media = mediaStore();
    const photos = job === splitCertificate ? [] : [media.photo('Data plate'), media.photo(), media.photo()];
    const source = sourceOf({ ...job(), photos }, { logo: media.logo(600, 200), footerText: 'VAT GB 000 0000 00' });
    const [part] = certificateParts(source);
    const { bytes } = await makePdf(part, pressOn(page, media));
    const printed = readPdf(bytes);
    expect(faultsIn(printed, source)).toEqual([]);
    const letters = ({ pages }) => pages.map((text) => text.replace(/\s/g, ''));
    expect(letters(printed)).toEqual(letters(readPdf((await makePdf(part, media.pdfMaker)).bytes)));
    if (job === splitCertificate) expect([printed.pageCount, bytes.length <= 150_000]).toEqual([2, true]);
  }
});

test('markup stays text, other scripts are printed, and nothing is requested', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const hostile = [
    '<script>document.title=1</script>',
    '<img src=/x.png>',
    '</text></svg><style>*{display:none}',
    '&amp; "\'',
  ];
  const media = mediaStore();
  const split = splitCertificate();
  const draft = {
    ...split,
    customer: { ...split.customer, name: hostile[1] },
    defects: [...hostile, '空调维修'].join('\n'),
    photos: [media.photo(hostile[0])],
  };
  const source = sourceOf(draft, { name: hostile[0], accentColour: '"/><image href="/y.png', footerText: hostile[2] });
  const { text, complaints } = readPdf((await makePdf(certificateParts(source)[0], pressOn(page, media))).bytes);
  expect(complaints).toEqual([]);
  for (const words of [...hostile, '空调维修']) expect(text).toContain(words);
  await expect(page.locator('script, img, body style')).toHaveCount(0);
  await expect(page.locator('image')).toHaveCount(1);
  expect(requests.filter((url) => !url.startsWith('data:'))).toEqual([]);
});

test('awkward certificates are drawn as they were measured, with no page added', async ({ page }) => {
  for (const source of fc.sample(awkwardSource, { seed: 4, numRuns: 4 })) {
    const pages = certificatePages(source);
    const bytes = await printWithChromium(page, toHtml({ title: 'Awkward', pages, bitmaps: new Map() }, fonts));
    expect(await page.evaluate(drawnFaults)).toEqual([]);
    expect(readPdf(bytes).pages.map((text) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual(
      pages.map((_, n) => `Page ${n + 1} of ${pages.length}`),
    );
  }
});
