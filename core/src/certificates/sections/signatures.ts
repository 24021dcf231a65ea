import { categoryQuestion } from '../categories';
import { plain, type Section } from '../fields';
import type { Certificate } from '../records';
import { stagesQuestion } from '../stages/stages';

export function signaturesSection(certificate: Certificate): Section {
  const fields = [
    plain('signature', 'engineerSignature', 'Engineer signature', {
      required: true,
      ask: categoryQuestion(certificate) ?? stagesQuestion(certificate),
    }),
    plain('signature', 'customerSignature', 'Customer signature', { required: true }),
  ];
  return { title: 'Signatures', groups: [{ key: 'signatures', fields }] };
}
