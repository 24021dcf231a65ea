/** What each signer reads above the signature box, and what the PDF prints above the signature. */
export const DECLARATIONS = {
  engineerSignature:
    'I carried out the work on this certificate. Its readings and refrigerant quantities are true to the best of my knowledge.',
  customerSignature: 'The work on this certificate has been carried out and explained to me.',
} as const;
