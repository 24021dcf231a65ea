import { shortFingerprint } from '../../certificates/fingerprint';
import { TEMPLATE_VERSION } from '../../certificates/submit';
import { filledIn, laterTime, wordingOf } from '../../certificates/wording/frozen';
import type { Wording } from '../../certificates/wording/schema';
import { splitIntoFiles, type PdfPart } from '../files';
import { together } from '../layout/flow';
import type { Page } from '../layout/marks';
import { layOut } from '../layout/sheets';
import { cover } from './cover';
import { photoBlocks, photoNote } from './photos';
import { sectionBlocks } from './sections';
import { signOff } from './signOff';
import { markingOf, numberOf, stemOf, type CertificateSource } from './source';

const FROM_NEWER_RELEASE =
  'This copy may be incomplete: it was printed by an older version of the app than the one that recorded it.';

const titleOf = (source: CertificateSource, { title }: Wording): string => `${title} ${numberOf(source)}`;

/** What has happened since the wording was frozen, in its own words. */
function history({ certificate: { approvedBy, audit }, issue }: CertificateSource, { labels }: Wording): string[] {
  const approval = approvedBy ? audit.findLast(({ action }) => action === 'approved') : undefined;
  return [
    approval ? filledIn(labels.approved, { name: approval.memberName, time: laterTime(approval.at) }) : '',
    issue ? filledIn(labels.issued, { time: laterTime(issue.issuedAt) }) : '',
  ];
}

/** The record lends only its pictures and letterhead. Every word about the work comes from its wording. */
export function certificatePages(source: CertificateSource, marking: string | undefined = markingOf(source)): Page[] {
  const { certificate } = source;
  const { snapshot, engineerSignature, customerSignature } = certificate;
  const [wording, number] = [wordingOf(certificate), numberOf(source)];
  const stationery = {
    brand: snapshot.company,
    title: titleOf(source, wording),
    reference: `${number} · ${wording.labels.fingerprint} ${shortFingerprint(certificate)}`,
    registration: wording.labels.registration,
    marking,
  };
  const photos = certificate.photos.flatMap((photo, n) =>
    wording.photos[n] ? { ...photo, ...wording.photos[n] } : [],
  );
  const notes = [...history(source, wording), ...wording.signOff.notes, photoNote(photos.length)];
  const { technical, findings } = sectionBlocks(wording.sections);
  return layOut(stationery, [
    ...cover(wording, number, snapshot.templateVersion > TEMPLATE_VERSION ? [FROM_NEWER_RELEASE] : []),
    ...technical,
    ...together([...findings, signOff(wording.signOff, { engineerSignature, customerSignature }, notes)], 330),
    ...photoBlocks(photos),
  ]);
}

/** The certificate, then any photo annexes. `makePdf` turns each into its file. */
export function certificateParts(source: CertificateSource): [PdfPart, ...PdfPart[]] {
  return splitIntoFiles(stemOf(source), titleOf(source, wordingOf(source.certificate)), certificatePages(source));
}
