import { shortFingerprint } from '../../certificates/fingerprint';
import { splitIntoFiles, type PdfPart } from '../files';
import { together } from '../layout/flow';
import type { Page } from '../layout/marks';
import { layOut } from '../layout/sheets';
import { cover } from './cover';
import { photoBlocks } from './photos';
import { sectionBlocks } from './sections';
import { signOff } from './signOff';
import { kindOf, markingOf, numberOf, stemOf, type CertificateSource } from './source';

const titleOf = (source: CertificateSource): string => `${kindOf(source)} ${numberOf(source)}`;

export function certificatePages(source: CertificateSource, marking: string | undefined = markingOf(source)): Page[] {
  const { certificate } = source;
  const stationery = {
    brand: certificate.snapshot.company,
    title: titleOf(source),
    reference: `${numberOf(source)} · Fingerprint ${shortFingerprint(certificate)}`,
    marking,
  };
  const { technical, findings } = sectionBlocks(certificate);
  const closing = together([...findings, signOff(source)], 330);
  return layOut(stationery, [...cover(source), ...technical, ...closing, ...photoBlocks(certificate.photos)]);
}

/** The certificate, then any photo annexes. `makePdf` turns each into its file. */
export function certificateParts(source: CertificateSource): [PdfPart, ...PdfPart[]] {
  return splitIntoFiles(stemOf(source), titleOf(source), certificatePages(source));
}
