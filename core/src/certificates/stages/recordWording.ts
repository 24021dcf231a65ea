import { serialText } from '../../customers/naming';
import { formatDate } from '../../dates/dates';
import { formatUkTime } from '../../dates/ukTime';
import type { IsoDate } from '../../records/common';
import { when } from '../fields';
import type { Certificate, Person, Signature } from '../records';
import { reportOf } from '../report';
import { failedTests } from '../sections/tests';
import type { Signatory, Wording } from '../wording/schema';
import { qualification } from '../wording/signOff';

export const TEST_DECLARATIONS = {
  engineer: 'I carried out this pressure test. Its readings are true to the best of my knowledge.',
  witness: 'I witnessed this pressure test and its readings.',
} as const;

interface Signed {
  doneOn: IsoDate;
  engineer: Signature & { signer: Person };
  witness: Signature | null;
}

function signatories({ engineer, witness }: Signed, witnessName: string): Signatory[] {
  const signatory = (key: 'engineer' | 'witness', role: string, name: string, ...details: string[]): Signatory => {
    const signature = key === 'engineer' ? engineer : witness;
    if (!signature) return { key, role, name, statement: '', unsigned: 'Not signed', lines: [role] };
    const lines = [`${role}, signed ${formatUkTime(signature.signedAt)}`, ...details].filter(Boolean);
    return { key, role, name, statement: TEST_DECLARATIONS[key], lines };
  };
  return [
    signatory('engineer', 'Engineer', engineer.signer.displayName, qualification(engineer.signer)),
    ...(witnessName ? [signatory('witness', 'Witness', witnessName)] : []),
  ];
}

/** Everything that a pressure test's own record prints. It holds no contact details, so an erasure has nothing to find. */
export function recordWording(draft: Certificate, signed: Signed): Wording {
  const { customer, site, equipment, pressure } = draft;
  const failed = failedTests(draft).includes('pressure');
  const given = (...lines: string[]): string[] => lines.map((line) => line.trim()).filter(Boolean);
  const serial = serialText(equipment);
  const system = given(
    `${equipment.manufacturer} ${equipment.model}`,
    serial && `Serial number: ${serial}`,
    equipment.assetRef && `Asset reference: ${equipment.assetRef}`,
    equipment.location,
  );
  const title = 'Pressure test record';
  const wording: Wording = {
    title,
    subtitle: 'Air-conditioning and heat-pump pipework',
    summary: { type: title, facts: [] },
    result: { kind: failed ? 'fail' : 'pass', label: 'Pressure test', value: failed ? 'Fail' : 'Pass' },
    glance: [
      { label: 'Test date', value: formatDate(signed.doneOn) },
      ...when(signed.witness, { label: 'Witnessed', value: 'Yes' }),
    ],
    notices: [
      {
        key: 'notCertificate',
        text: 'This is not the commissioning certificate, and has no certificate number. It records the pressure test alone, and does not show that the system has been evacuated, charged or started.',
      },
    ],
    parties: [
      { label: 'Customer and site', lines: given(customer.name, ...site.address.split('\n')) },
      ...(system.length > 0 ? [{ label: 'System', lines: system }] : []),
    ],
    sections: reportOf(draft).filter(({ key }) => key === 'pressure'),
    signOff: {
      title: 'Declaration and signatures',
      signatories: signatories(signed, pressure.witness),
      notes: ['The commissioning certificate will quote this record’s fingerprint.'],
    },
    photos: [],
    labels: {
      number: 'Fingerprint',
      fingerprint: 'Not the commissioning certificate · Fingerprint',
      registration: 'F-Gas company certificate',
      approved: '',
      issued: '',
      superseded: 'WITHDRAWN – not a valid record',
    },
  };
  // As it will be read back from storage.
  return JSON.parse(JSON.stringify(wording)) as Wording;
}
