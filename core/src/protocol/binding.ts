import type { Header } from './records';

const utf8 = new TextEncoder();

/** Binds a record's plain fields to its ciphertext. Stored records depend on these exact bytes. */
export function associatedData(header: Header): Uint8Array {
  return utf8.encode(
    JSON.stringify([
      header.format,
      header.companyId,
      header.id,
      header.kind,
      header.op,
      header.base,
      header.author,
      header.keyVersion,
      header.status,
      header.conversationId,
      header.members,
      header.media,
      header.deleted,
    ]),
  );
}
