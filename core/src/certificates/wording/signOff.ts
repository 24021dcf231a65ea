import { formatUkTime } from '../../dates/ukTime';
import { declaration, type SignatureKey } from '../declarations';
import type { Certificate, Snapshot } from '../records';
import type { Signatory, Wording } from './schema';

export function qualification({ fgasOperativeNo, category }: Snapshot['engineer']): string {
  return [fgasOperativeNo && `F-Gas operative no. ${fgasOperativeNo}`, category && `Category ${category}`]
    .filter(Boolean)
    .join(' · ');
}

/** The declarations, and who made them, in today's words. */
export function signOffWording(certificate: Certificate, { engineer }: Snapshot): Wording['signOff'] {
  function signatory(key: SignatureKey, role: string, name: string, details: string[]): Signatory {
    const signature = certificate[key];
    const when = signature ? `${role}, signed ${formatUkTime(signature.signedAt)}` : role;
    const lines = [when, ...details].filter(Boolean);
    const statement = declaration(key, certificate);
    return { key, role, statement, name, lines, ...(!signature && { unsigned: 'Not signed' }) };
  }
  const { displayName } = engineer;
  const signedAs = certificate.engineerSignature?.printedName.trim();
  const name = signedAs && signedAs !== displayName ? `${displayName} (signed as ${signedAs})` : displayName;
  const role = certificate.corrects ? 'Corrector' : 'Engineer';
  return {
    title: 'Declaration and signatures',
    signatories: [
      signatory('engineerSignature', role, name, [qualification(engineer)]),
      signatory('customerSignature', 'Customer', certificate.customerSignature?.printedName ?? '', []),
    ],
    notes: ['Keep this certificate with the equipment’s F-Gas records for at least five years.'],
  };
}
