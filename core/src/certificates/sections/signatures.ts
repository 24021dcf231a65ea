import { categoryQuestion } from '../categories';
import { isContradictedPass } from '../concerns';
import { plain, text, when, type Section } from '../fields';
import type { Certificate } from '../records';
import { stagesQuestion } from '../stages/stages';

export function signaturesSection(certificate: Certificate): Section {
  const fields = [
    ...when(
      isContradictedPass(certificate),
      text('passReason', 'Reason for the pass', 'text', {
        required: true,
        hint: 'Why it passes despite the above. This prints beside the result.',
        printed: '',
      }),
    ),
    plain('signature', 'engineerSignature', 'Engineer signature', {
      required: true,
      ask: categoryQuestion(certificate) ?? stagesQuestion(certificate),
    }),
    plain('signature', 'customerSignature', 'Customer signature', { required: true }),
  ];
  return { title: 'Signatures', groups: [{ key: 'signatures', fields }] };
}
