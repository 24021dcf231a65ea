const MIB = 1024 * 1024;

/** What the server takes. Each is well above real use, and anything larger is refused before it is read. */
export const LIMITS = {
  /** The sealed bytes of one record. */
  recordBytes: 8 * MIB,
  /** Files that one record names. */
  mediaPerRecord: 10_000,
  /** Records in one push, resend or page of a pull. */
  batchRecords: 1_000,
  /** A batch stops growing at about this many sealed bytes. */
  batchBytes: 4 * MIB,
  /** Drafts that one device has open, or asks for by id. */
  openDrafts: 20,
  /** Ids in the address of one pull. */
  pullIds: 150,
  /** One request body, other than a file. */
  bodyBytes: 16 * MIB,
  /** One encrypted file, or one part of a backup archive. */
  fileBytes: 64 * MIB,
  /** One piece of a file that is sent in pieces. */
  pieceBytes: 4 * MIB,
  /** What is held of one member's unfinished uploads. Beyond either, their oldest pieces go. */
  unfinishedBytes: 128 * MIB,
  pieces: 10_000,
  /** One socket frame from a device. Larger batches go through `POST /sync/push`. */
  frameBytes: MIB / 4,
  /** A device's proof of its team, which it can show with no session. */
  proofBytes: 2 * MIB,
  /** A wrapped key ring, in characters. */
  ringLength: 128 * 1024,
  /** Ids in one `POST /media/missing`. */
  mediaIds: 5_000,
  backupParts: 10_000,
  backupMedia: 400_000,
  backupsKept: 3,
  /** Everyone who is or was in one conversation or company list. */
  members: 200,
} as const;
