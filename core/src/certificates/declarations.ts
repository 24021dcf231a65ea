import type { Certificate } from './records';

export type SignatureKey = 'engineerSignature' | 'customerSignature';

const TRUE = 'Its readings and refrigerant quantities are true to the best of my knowledge.';

/** What each signer reads above the signature box, and what the PDF prints above the signature. */
export function declaration(key: SignatureKey, { corrects }: Pick<Certificate, 'corrects'>): string {
  if (key === 'customerSignature') return 'The work on this certificate has been carried out and explained to me.';
  return `${corrects ? 'I made the corrections' : 'I carried out the work'} on this certificate. ${TRUE}`;
}
