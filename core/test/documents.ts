import { readFileSync } from 'node:fs';
import { encode as encodePng } from 'fast-png';
import { shortFingerprint } from '../src/certificates/fingerprint';
import { fieldsOf, sectionsOf } from '../src/certificates/form';
import { printedValue } from '../src/certificates/report';
import { submit } from '../src/certificates/submit';
import { certificatePages } from '../src/documents/certificate/pages';
import { toPdf } from '../src/documents/render/direct';
import { actor, company, engineer } from './certificates';
import { photoOf } from './photos';

const font = (name) => readFileSync(new URL(`../fonts/${name}.ttf`, import.meta.url), 'base64');
export const fonts = { regular: font('Inter-Regular'), bold: font('Inter-Bold') };

export const issue = { number: 'PA-2027-00001', issuedAt: '2027-01-06T15:31:00.000Z', receipt: '' };

export function sourceOf(draft, brand = {}) {
  const certificate = submit(draft, { actor, company: { ...company, ...brand }, engineer, needsApproval: false });
  return { certificate, issue, supersededBy: null };
}

/** A photo that is small enough to be quick. */
export const jpegOf = (seed) => photoOf(seed, 64, 48);

/** Blue stripes on a transparent ground. */
export function pngOf(width, height) {
  const data = new Uint8Array(width * height * 4).map(
    (_, at) => [0, 90, 200, ((at >> 2) % width) % 20 < 12 ? 255 : 0][at % 4],
  );
  return encodePng({ width, height, data, channels: 4 });
}

const SMALL_PHOTOS = [0, 1, 2].map((seed) => jpegOf(seed));

/** Media kept in memory, with a PDF maker that reads it. */
export function mediaStore() {
  const files = new Map();
  let kept = 0;
  const readMedia = async (id) => files.get(id) ?? null;
  function keep(bytes, mime, width, height) {
    const id = `media-${kept++}`;
    files.set(id, bytes);
    return { id, mime, bytes: bytes.length, width, height };
  }
  return {
    files,
    keep,
    logo: (width, height) => keep(pngOf(width, height), 'image/png', width, height),
    photo: (caption = '') => ({
      image: keep(SMALL_PHOTOS[files.size % 3], 'image/jpeg', 64, 48),
      caption,
      takenAt: actor.at,
    }),
    pdfMaker: { readMedia, print: (printable) => toPdf(printable, fonts) },
  };
}

/** Where a real PDF, as `readPdf` reads it, falls short of its certificate. */
export function faultsIn(pdf, source) {
  const { certificate } = source;
  const { company: brand, engineer: signer } = certificate.snapshot;
  const squeezed = (text) => text.replace(/\s/g, '');
  const text = squeezed(pdf.text);
  const values = [
    // The heads' table gives units once, in its heading.
    ...sectionsOf(certificate).flatMap((section) =>
      fieldsOf([section]).map((field) => {
        const value = printedValue(certificate, field);
        const tabled = field.kind === 'figure' && ['indoor', 'headReadings'].includes(section.key);
        return tabled ? value.split(' ')[0] : value === 'Fault' ? 'FAILED' : value;
      }),
    ),
    ...certificate.photos.map(({ caption }) => caption),
    ...[
      brand.name,
      brand.phone,
      brand.email,
      brand.fgasCertNo,
      brand.footerText,
      signer.displayName,
      signer.fgasOperativeNo,
    ],
    certificate.customerSignature.printedName,
  ];
  const pictures = [
    brand.logo,
    ...[certificate.engineerSignature, certificate.customerSignature].filter((signature) => signature?.png),
    ...certificate.photos.map(({ image }) => image),
  ].filter(Boolean);
  const shapes = (images) => images.map(({ width, height }) => `${width}×${height}`).join();
  const pageCount = certificatePages(source).length;
  const foot = (n) =>
    squeezed(`${source.issue.number} · Fingerprint ${shortFingerprint(certificate)} Page ${n + 1} of ${pageCount}`);
  return [
    ...pdf.complaints,
    ...values.filter((value) => !text.includes(squeezed(value))).map((value) => `lacks ${value}`),
    ...pdf.pages.flatMap((page, n) => (squeezed(page).includes(foot(n)) ? [] : `page ${n + 1} lacks its foot`)),
    pdf.pageCount !== pageCount && `has ${pdf.pageCount} pages, not ${pageCount}`,
    pdf.sizes.filter(([width, height]) => width === 595 && height === 842).length !== pageCount &&
      `is not A4: ${pdf.sizes}`,
    shapes(pdf.images) !== shapes(pictures) && `has pictures ${shapes(pdf.images)}, not ${shapes(pictures)}`,
    !pdf.fontsEmbedded && 'relies on a font that it does not hold',
  ].filter(Boolean);
}
