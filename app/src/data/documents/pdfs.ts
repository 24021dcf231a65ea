import { certificateParts } from '@hvac/core/documents/certificate/pages';
import { makePdf, type PdfMaker } from '@hvac/core/documents/files';
import type { Id } from '@hvac/core/records/common';
import type { Reader } from '../types';
import { certificateSource } from './source';

/** A certificate's PDF and then its annexes. It ends with null, and no error, if they cannot be made whole now. */
export async function* wholePdfs(
  account: { records: Reader; companyId: Id },
  id: Id,
  pdfMaker: PdfMaker,
): AsyncGenerator<Uint8Array | null> {
  try {
    for (const part of certificateParts(await certificateSource(account, id))) {
      const { bytes, missing } = await makePdf(part, pdfMaker);
      if (missing.length > 0) return yield null;
      yield bytes;
    }
  } catch {
    yield null;
  }
}
