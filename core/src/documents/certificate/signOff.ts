import { DECLARATIONS } from '../../certificates/declarations';
import type { Signature } from '../../certificates/records';
import { across, paragraph, shifted, titled } from '../layout/blocks';
import type { Block } from '../layout/flow';
import { fitted, gap, inset, rule, stack, type Piece } from '../layout/marks';
import { GUTTER, HALF, WIDTH, ink, type } from '../layout/style';
import { lineHeight, textLines } from '../layout/text';
import { photoNote } from './photos';
import type { CertificateSource } from './source';
import { formatUkTime } from '../../dates/ukTime';

const ROOM = { width: 200, height: 44 };

function signatory(
  role: string,
  statement: string,
  signature: Signature | null,
  name: string,
  details: string[],
): Piece[] {
  const drawn = signature
    ? [fitted({ role: 'signature', png: signature.png }, `${role}’s signature`, signature, ROOM, 0)]
    : inset(paragraph('Not signed', type.label, HALF), 0, ROOM.height - 13).marks;
  const when = signature ? `${role}, signed ${formatUkTime(signature.signedAt)}` : role;
  return [
    { ...paragraph(statement, type.label, HALF), height: 2 * lineHeight(type.label) + 3 },
    { height: ROOM.height + 2, marks: drawn },
    stack([rule(HALF, ink.muted), gap(3)]),
    ...(name ? textLines(name, type.strong, HALF) : []),
    ...[when, ...details].filter(Boolean).flatMap((line) => textLines(line, type.label, HALF)),
  ];
}

/** The declarations stay on the page with the signatures that make them. */
export function signOff({ certificate, issue }: CertificateSource): Block {
  const { engineerSignature, customerSignature, snapshot, audit, approvedBy, photos } = certificate;
  const { displayName, fgasOperativeNo, category } = snapshot.engineer;
  const signedAs = engineerSignature?.printedName.trim();
  const qualification = [
    fgasOperativeNo && `F-Gas operative no. ${fgasOperativeNo}`,
    category && `Category ${category}`,
  ];
  const engineer = signatory(
    'Engineer',
    DECLARATIONS.engineerSignature,
    engineerSignature,
    signedAs && signedAs !== displayName ? `${displayName} (signed as ${signedAs})` : displayName,
    [qualification.filter(Boolean).join(' · ')],
  );
  const customer = signatory(
    'Customer',
    DECLARATIONS.customerSignature,
    customerSignature,
    customerSignature?.printedName ?? '',
    [],
  );
  const approval = approvedBy ? audit.filter(({ action }) => action === 'approved').at(-1) : undefined;
  const closing = [
    approval && `Approved by ${approval.memberName} on ${formatUkTime(approval.at)}.`,
    issue && `Issued ${formatUkTime(issue.issuedAt)}.`,
    'Keep this certificate with the equipment’s F-Gas records for at least five years.',
    photoNote(photos.length),
  ];
  const note = inset(paragraph(closing.filter(Boolean).join(' '), type.small, WIDTH), 0, 7, 0);
  return titled('Declaration and signatures', across([engineer, shifted(customer, HALF + GUTTER)], note, 4));
}
