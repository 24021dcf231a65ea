import type { Certificate } from './records';

export type SignatureKey = 'engineerSignature' | 'customerSignature';

const TRUE = 'Its readings and refrigerant quantities are true to the best of my knowledge.';

/** What each signer reads above the signature box, and what the PDF prints above the signature. */
export function declaration(key: SignatureKey, { corrects, stages }: Pick<Certificate, 'corrects' | 'stages'>): string {
  if (key === 'customerSignature') return 'The work on this certificate has been carried out and explained to me.';
  if (corrects) return `I made the corrections on this certificate. ${TRUE}`;
  const isShared = Object.values(stages).some(({ engineer }) => engineer);
  return `I carried out the work on this certificate${isShared ? ', apart from any stage that names another engineer' : ''}. ${TRUE}`;
}
