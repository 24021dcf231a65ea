import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { multiCertificate, splitCertificate, vrfCertificate } from '../../test/certificates';
import { faultsIn, mediaStore, pngOf, sourceOf } from '../../test/documents';
import { readPdf } from '../../test/readPdf';
import { writeArchive } from './certificate/archive';
import { certificateParts } from './certificate/pages';
import { fileStem } from './fileName';
import { MAX_PDF_BYTES, makePdf, splitIntoFiles, withPictures } from './files';
import { toHtml } from './render/html';
import { reportPages } from './report';

const pdfOf = (source, pdfMaker) => makePdf(certificateParts(source)[0], pdfMaker);

test.each([splitCertificate, multiCertificate, vrfCertificate])(
  'the PDF of %o holds every value and picture',
  async (job) => {
    const media = mediaStore();
    const source = sourceOf(
      { ...job(), photos: [media.photo('Data plate'), media.photo()] },
      { logo: media.logo(240, 80) },
    );
    expect(faultsIn(readPdf((await pdfOf(source, media.pdfMaker)).bytes), source)).toEqual([]);
  },
);

test('a plain split is two pages, under 150 KB, with a name that can be filed', async () => {
  const media = mediaStore();
  const { name, bytes } = await pdfOf(sourceOf(splitCertificate(), { logo: media.logo(600, 200) }), media.pdfMaker);
  expect(name).toBe('PA-2027-00001 - Harbour Dental - Consulting room - Daikin RXM35R5V1B.pdf');
  expect(bytes.length).toBeLessThanOrEqual(150_000);
  expect(readPdf(bytes)).toMatchObject({ pageCount: 2, title: 'Commissioning certificate PA-2027-00001' });
});

test('symbols, European names, other scripts and PDF syntax all read back', async () => {
  const names = [
    'Ŵyn Tŷ Ẁ Ỳ Łukasz Șerban İşık Nguyễn Ελένη Ірина',
    '0.12 Ω −2 °C ⅛″ €5 £5',
    '空调维修',
    ') Tj (\\',
    '<script>alert(1)</script>',
  ];
  const source = sourceOf({ ...splitCertificate(), defects: [...names, 'Sia\u0302n\u202e\u0007 41'].join('\n') });
  const pdf = readPdf((await pdfOf(source, mediaStore().pdfMaker)).bytes);
  expect(pdf.complaints).toEqual([]);
  for (const name of [...names, 'Siân 41']) expect(pdf.text).toContain(name);
});

test('a picture that is absent or damaged is named, in its place', async () => {
  const media = mediaStore();
  const photos = [media.photo('Kept'), media.photo('Roof'), media.photo()];
  const logo = media.logo(20, 20);
  media.files.delete(photos[1].image.id);
  media.files.delete(logo.id);
  media.files.set(photos[2].image.id, new Uint8Array([1, 2, 3]));
  const { bytes, missing } = await pdfOf(sourceOf({ ...splitCertificate(), photos }, { logo }), media.pdfMaker);
  const { pages, complaints } = readPdf(bytes);
  expect(complaints).toEqual([]);
  expect(missing).toEqual(['Logo', 'Photo 2']);
  expect(pages[0]).toContain('Logo missing: not on this device');
  expect(pages[2]).toMatch(/Photo 2 missing: not on this device.*Roof.*Photo 3 missing: the picture is damaged/);
});

test('a photo prints from its print copy with no scaling, and from the original if the copy is absent', async () => {
  const media = mediaStore();
  const jpeg = (bytes) => media.keep(new Uint8Array(bytes), 'image/jpeg', 1600, 1200);
  const photos = [0, 1].map(() => ({ ...media.photo(), image: jpeg(400_000), printCopy: jpeg(90_000) }));
  media.files.delete(photos[1].printCopy.id);
  const shrink = vi.fn(async ({ mime }) => ({ mime, bytes: new Uint8Array(70_000) }));
  const [part] = certificateParts(sourceOf({ ...splitCertificate(), photos }));
  const { bitmaps } = await withPictures(part, { ...media.pdfMaker, shrink });
  expect(photos.map(({ image }) => bitmaps.get(image.id).bytes.length)).toEqual([90_000, 70_000]);
  expect(shrink).toHaveBeenCalledOnce();
});

test('500 heavy photos make nine files, each under 10 MB and read only when its turn comes', async () => {
  const media = mediaStore();
  const image = media.keep(new Uint8Array(900_000), 'image/jpeg', 1600, 1200);
  const photos = Array.from({ length: 500 }, (_, n) => ({ ...media.photo(), image: { ...image, id: `photo-${n}` } }));
  const parts = certificateParts(sourceOf({ ...splitCertificate(), photos }));
  expect(parts.map(({ fileName }) => /annex \d/.exec(fileName)?.[0])).toEqual([
    undefined,
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((n) => `annex ${n}`),
  ]);

  const weight = ({ bitmaps }) => [...bitmaps.values()].reduce((sum, { bytes }) => sum + bytes.length, 0);
  const pdfMaker = {
    readMedia: vi.fn(async () => media.files.get(image.id)),
    shrink: async ({ mime }, side) => ({ mime, bytes: new Uint8Array(side * side * 0.2) }),
    print: (printable) => new Uint8Array(weight(printable)),
  };
  const progress = [];
  expect((await makePdf(parts[1], pdfMaker, (done) => progress.push(done))).bytes.length).toBe(60 * 128_000);
  expect(pdfMaker.readMedia).toHaveBeenCalledTimes(60);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  expect(progress.length).toBeGreaterThan(10);

  const inflating = (factor) => ({ ...pdfMaker, print: (printable) => new Uint8Array(weight(printable) * factor) });
  expect((await makePdf(parts[0], inflating(3))).bytes.length).toBeLessThan(MAX_PDF_BYTES);
  await expect(makePdf(parts[0], inflating(6))).rejects.toThrow('over 10 MB');
});

test('an export holds each PDF and an index whose cells stay text', async () => {
  const media = mediaStore();
  const hostile = { ...splitCertificate(), customer: { name: '=1+1', email: '', phone: '' } };
  const draft = { ...sourceOf(hostile), issue: null };
  const many = sourceOf({ ...vrfCertificate(), photos: Array.from({ length: 61 }, () => media.photo()) });
  media.files.delete(many.certificate.photos[60].image.id);
  const chunks = [];
  const missing = await writeArchive(
    [draft, draft, many],
    async (source) => source,
    media.pdfMaker,
    async (chunk) => void chunks.push(chunk),
  );

  const files = unzipSync(Buffer.concat(chunks));
  const vrf = 'PA-2027-00001 - Northgate Chambers - Office 1 and 11 more - Daikin RXYQ14U7Y1B';
  expect(Object.keys(files)).toEqual([
    'DRAFT - =1+1 - Consulting room - Daikin RXM35R5V1B.pdf',
    'DRAFT - =1+1 - Consulting room - Daikin RXM35R5V1B (2).pdf',
    `${vrf}.pdf`,
    `${vrf} - Photo annex 1.pdf`,
    'Index.csv',
  ]);
  expect(readPdf(files[`${vrf}.pdf`]).text).toContain(
    'the first 60 follow, and the rest are in a separate photo annex',
  );
  expect(readPdf(files[`${vrf} - Photo annex 1.pdf`]).text).toMatch(/Photo annex 1: photo 61 of 61.*Page 14 of 14/);
  const { data } = Papa.parse(new TextDecoder().decode(files['Index.csv']), { header: true, skipEmptyLines: true });
  expect(data).toMatchObject([
    { Number: 'DRAFT', Status: 'Awaiting number', Customer: "'=1+1" },
    { Files: 'DRAFT - =1+1 - Consulting room - Daikin RXM35R5V1B (2).pdf' },
    {
      Status: 'Issued',
      'Total charge (kg)': '25',
      'CO2e (t)': '52.2',
      'Gas added (kg)': '7.3',
      'Missing pictures': 'Photo 61',
    },
  ]);
  expect(missing).toBe(1);
});

test('a report repeats its title and column names on every page', async () => {
  const rows = Array.from({ length: 150 }, (_, n) => [
    `Visit ${n}`,
    'Topped up after a leak repair. '.repeat(n % 6),
    `${n} kg`,
  ]);
  const tables = [
    { title: 'Gas added', columns: ['Date', 'Reason', 'Quantity'], rows, figures: [2] },
    { title: 'Gas recovered', columns: ['Date'], rows: [], empty: 'None recorded' },
  ];
  const report = { title: 'F-Gas log', facts: [{ label: 'Serial', value: 'J012345' }], tables };
  const [part] = splitIntoFiles(
    'Log',
    report.title,
    reportPages(report, sourceOf(splitCertificate()).certificate.snapshot.company),
  );
  const { pages, text, complaints } = readPdf((await makePdf(part, mediaStore().pdfMaker)).bytes);
  expect(complaints).toEqual([]);
  expect(pages.length).toBeGreaterThan(2);
  for (const page of pages.slice(1)) expect(page).toContain('Gas added (continued) Date Reason Quantity Visit');
  expect(text.match(/Visit \d+/g)).toHaveLength(150);
  expect(text).toContain('None recorded');
});

test('a file name is safe on every system', () => {
  expect(fileStem('A-1', '../..\\a/b: "c"?\r\n\u202efdp.exe. ', ' ')).toBe('A-1 - a b c fdp.exe');
  expect(fileStem('Tŷ Gwyn')).toBe('Tŷ Gwyn');
  expect(Buffer.byteLength(`${fileStem(...Array(3).fill('空👍'.repeat(200)))} - Photo annex 99 (2).pdf`)).toBeLessThan(
    255,
  );
});

test('strokes print as curves with no picture, beside a format 1 signature that is still its picture', async () => {
  const draft = splitCertificate();
  const { strokes: _strokes, ...signer } = draft.customerSignature;
  const customerSignature = {
    ...signer,
    png: Buffer.from(pngOf(420, 120)).toString('base64'),
    width: 420,
    height: 120,
  };
  const source = sourceOf({ ...draft, customerSignature });
  const { pdfMaker } = mediaStore();
  expect(readPdf((await pdfOf(source, pdfMaker)).bytes).images).toEqual([{ page: 2, width: 420, height: 120 }]);
  const html = toHtml(await withPictures(certificateParts(source)[0], pdfMaker), { regular: '', bold: '' });
  expect(html.match(/<path d="M[\d,]+C/g)).toHaveLength(draft.engineerSignature.strokes.match(/M/g).length);
  expect(html).toContain(customerSignature.png);
});
