import { formatUkTime } from '../../dates/ukTime';
import { DECLARATIONS } from '../declarations';
import type { Certificate, Snapshot } from '../records';
import type { Signatory, Wording } from './schema';

/** The declarations, and who made them, in today's words. */
export function signOffWording(certificate: Certificate, engineer: Snapshot['engineer']): Wording['signOff'] {
  function signatory(key: keyof typeof DECLARATIONS, role: string, name: string, details: string[]): Signatory {
    const signature = certificate[key];
    const when = signature ? `${role}, signed ${formatUkTime(signature.signedAt)}` : role;
    const lines = [when, ...details].filter(Boolean);
    return { key, role, statement: DECLARATIONS[key], name, lines, ...(!signature && { unsigned: 'Not signed' }) };
  }
  const { displayName, fgasOperativeNo, category } = engineer;
  const signedAs = certificate.engineerSignature?.printedName.trim();
  const name = signedAs && signedAs !== displayName ? `${displayName} (signed as ${signedAs})` : displayName;
  const qualification = [
    fgasOperativeNo && `F-Gas operative no. ${fgasOperativeNo}`,
    category && `Category ${category}`,
  ];
  return {
    title: 'Declaration and signatures',
    signatories: [
      signatory('engineerSignature', 'Engineer', name, [qualification.filter(Boolean).join(' · ')]),
      signatory('customerSignature', 'Customer', certificate.customerSignature?.printedName ?? '', []),
    ],
    notes: ['Keep this certificate with the equipment’s F-Gas records for at least five years.'],
  };
}
