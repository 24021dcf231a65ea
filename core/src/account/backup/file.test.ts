import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { closing, openBackupFile, opening, sourceOf } from './file';
import { BadBackup, lockOf, recordPages, toJson, verify } from './format';
import { writeReadable } from './readable';
import { shownIn } from './records';
import { KINDS } from '../../protocol/wire';

const aes = {
  async seal(key, plain, associated) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associated);
    return concatBytes(nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag());
  },
  async open(key, sealed, associated) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), { authTagLength: 16 });
    decipher.setAAD(associated).setAuthTag(sealed.subarray(-16));
    return concatBytes(decipher.update(sealed.subarray(12, -16)), decipher.final());
  },
};
const lock = lockOf(aes, new Uint8Array(16).fill(1));

const record = (kind, body, id = randomUUID()) => ({
  kind,
  id,
  accepted: null,
  unsent: [{ op: randomUUID(), author: 'me', payload: { schema: 1, edits: {}, body } }],
});

/** The opening, three parts of which two are the same size, and the closing. */
async function piecesOf(records: unknown = [record('customer', { name: 'Ada' })], changes = {}) {
  const contents = [
    ['records', toJson(records)],
    ['file', toJson('one')],
    ['file', toJson('two')],
  ];
  const ids = contents.map(() => randomUUID());
  const sealed = await Promise.all(contents.map(([, plain], n) => lock.seal(ids[n], plain)));
  const parts = contents.map(([type], n) => ({ id: ids[n], type, of: `${n}`, bytes: sealed[n].length }));
  const about = { createdAt: '2027-01-06T09:00:00.000Z', companyId: 'c', memberId: 'm', companyName: '', standing: {} };
  return [opening(lock), ...sealed, await closing(lock, { ...about, parts, ...changes })];
}

async function outcome(bytes, key = lock) {
  try {
    await verify(await openBackupFile(sourceOf(bytes), key));
    return 'whole';
  } catch (error) {
    if (error instanceof BadBackup) return error.reason;
    throw error;
  }
}

describe('the backup reader', async () => {
  const pieces = await piecesOf();
  const file = concatBytes(...pieces);

  it('opens a whole file with its own code alone', async () => {
    expect(await outcome(file)).toBe('whole');
    expect(await outcome(file, lockOf(aes, new Uint8Array(16)))).toBe('otherCode');
  });

  it('refuses a change to any byte, and does not blame the code', async () => {
    for (let at = 0; at < file.length; at++) {
      const expected = at < 7 ? 'notBackup' : at === 7 ? 'newer' : 'damaged';
      expect(await outcome(file.with(at, file[at] ^ (2 << (at % 7)))), `byte ${at}`).toBe(expected);
    }
  });

  it('refuses a file cut at any length', async () => {
    for (let length = 0; length < file.length; length++) {
      expect(await outcome(file.subarray(0, length)), `${length} bytes`).toBe(length < 7 ? 'notBackup' : 'damaged');
    }
  });

  it('refuses parts that are swapped, repeated, dropped or from another backup', async () => {
    const pool = [...pieces, ...(await piecesOf()).slice(1, 4)];
    const orders = fc.array(fc.constantFrom(1, 2, 3, 5, 6, 7), { maxLength: 5 });
    const property = fc.asyncProperty(orders, async (order) => {
      const mixed = concatBytes(pieces[0], ...order.map((n) => pool[n]), pieces[4]);
      expect(await outcome(mixed)).toBe(order.join() === '1,2,3' ? 'whole' : 'damaged');
    });
    await fc.assert(property, { numRuns: 300, examples: [[[1, 3, 2]], [[1, 2, 7]], [[1, 2, 3]]] });
  });

  it('refuses any splice of other bytes cleanly', async () => {
    const property = fc.asyncProperty(
      fc.nat(file.length),
      fc.nat(file.length),
      fc.uint8Array(),
      async (from, cut, put) => {
        const spliced = concatBytes(file.subarray(0, from), put, file.subarray(from + cut));
        expect((await outcome(spliced)) === 'whole').toBe(Buffer.from(spliced).equals(file));
      },
    );
    await fc.assert(property, { numRuns: 500 });
  });

  it('refuses well-sealed nonsense cleanly', async () => {
    const field = fc.constantFrom('parts', 'createdAt', 'standing', 'companyId');
    const property = fc.asyncProperty(fc.jsonValue(), field, async (value, name) => {
      const isEmpty = JSON.stringify(value) === '[]';
      expect(await outcome(concatBytes(...(await piecesOf(value))))).toBe(isEmpty ? 'whole' : 'damaged');
      expect(['whole', 'damaged']).toContain(await outcome(concatBytes(...(await piecesOf([], { [name]: value })))));
    });
    await fc.assert(property, { numRuns: 200 });
  });
});

describe('a backup written out', () => {
  async function writtenFrom(records) {
    const backup = await openBackupFile(sourceOf(concatBytes(...(await piecesOf(records)))), lock);
    const files = new Map();
    async function* pages() {
      for await (const page of recordPages(backup)) yield shownIn(page);
    }
    const put = async (path, bytes) => (files.set(path, new TextDecoder().decode(bytes)), path);
    await writeReadable({ pages, readFile: async () => toJson('file') }, put);
    return files;
  }

  it('keeps every file inside its folder, under a name that any file system takes', async () => {
    const awkward = ['..', '../../x', '..\\x.exe', '/etc/x', 'C:x', 'CON', 'nul.txt', 'a\0b', '', '.', 'é'.repeat(300)];
    const text = fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'binary' }));
    const property = fc.asyncProperty(text, text, text, text, async (customer, title, name, mime) => {
      const file = { id: 'f', mime, bytes: 1 };
      const at = '2027-01-06T09:00:00.000Z';
      const files = await writtenFrom([
        record('customer', { name: customer }, 'c'),
        record('job', { customerId: 'c', title, scheduledAt: null }, 'j'),
        record('jobItem', { jobId: 'j', addedAt: at, type: 'document', name, file }),
        record('conversation', { title, memberIds: [] }, 'v'),
        record('message', { conversationId: 'v', sentAt: at, type: 'voice', audio: file }),
      ]);
      expect([...files.keys()].filter((path) => /^(Jobs|Messages)\//.test(path))).toHaveLength(2);
      for (const segment of [...files.keys()].flatMap((path) => path.split('/'))) {
        expect(segment).not.toMatch(/^$|^\.|[. ]$|[\\:*?"<>|\p{Cc}]|^(con|nul)(\.|$)/iu);
        expect(Buffer.byteLength(segment)).toBeLessThan(240);
      }
    });
    await fc.assert(property, { numRuns: 200 });
  });

  it('keeps typed text as text, and gets past records that it cannot lay out', async () => {
    const broken = KINDS.map((kind) => record(kind, { unexpected: true }));
    const files = await writtenFrom([...broken, record('customer', { name: '=SUM(A1)', phone: '+44 113' })]);
    expect(files.get('Customers.csv')).toContain(`"'=SUM(A1)",,"'+44 113",`);
    expect(JSON.parse(files.get('Data/records-1.json'))).toHaveLength(KINDS.length + 1);
  });
});
