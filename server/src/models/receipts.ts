import {
  createHmac,
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  hkdfSync,
  sign,
  timingSafeEqual,
  verify,
} from 'node:crypto';
import type { Header } from '@hvac/core/protocol/records';
import type { Instant } from '@hvac/core/records/common';
import type { Issue } from '@hvac/core/records/kinds';
import type { Db } from './schema';

type Write = Pick<Header, 'companyId' | 'id' | 'op'>;

/** Proof that this server gave a number to one write of one certificate. */
export interface Receipts {
  publicKey: string;
  issue(record: Header, number: string, issuedAt: Instant): Issue;
  isGenuine(record: Write, issue: Issue): boolean;
  /** For stamps and proofs, which only this server need check. */
  sign(text: string): string;
  hasSigned(text: string, signature: string): boolean;
  proofKey: Uint8Array;
}

const SETTING = 'receipt_key';

function signedBytes({ companyId, id, op }: Write, number: string, issuedAt: Instant): Buffer {
  return Buffer.from(JSON.stringify(['hvac-receipt-1', companyId, id, op, number, issuedAt]));
}

/** For a receipt from another server, whose `publicKey` is given. */
export function isSignedBy(publicKey: string, record: Header, { number, issuedAt, receipt }: Issue): boolean {
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x: publicKey } });
  return verify(null, signedBytes(record, number, issuedAt), key, Buffer.from(receipt, 'base64url'));
}

/** The key is made on the first start and kept in the database, so that it is in every backup. */
export async function loadReceipts(db: Db): Promise<Receipts> {
  const fresh = generateKeyPairSync('ed25519').privateKey.export({ format: 'pem', type: 'pkcs8' }).toString();
  await db
    .insertInto('settings')
    .values({ name: SETTING, value: fresh })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('settings')
    .select('value')
    .where('name', '=', SETTING)
    .executeTakeFirstOrThrow();
  const privateKey = createPrivateKey(value);
  const publicKey = createPublicKey(privateKey);
  const derived = (use: string): Uint8Array => new Uint8Array(hkdfSync('sha256', value, '', `hvac-cert/1/${use}`, 32));
  const stampKey = derived('stamp');
  const mac = (text: string): string => createHmac('sha256', stampKey).update(text).digest('base64url').slice(0, 22);
  return {
    sign: mac,
    hasSigned(text, signature) {
      const [own, given] = [Buffer.from(mac(text)), Buffer.from(signature)];
      return own.length === given.length && timingSafeEqual(own, given);
    },
    proofKey: derived('proof'),
    publicKey: String(publicKey.export({ format: 'jwk' }).x),
    issue: (record, number, issuedAt) => ({
      number,
      issuedAt,
      receipt: sign(null, signedBytes(record, number, issuedAt), privateKey).toString('base64url'),
    }),
    isGenuine: (record, { number, issuedAt, receipt }) =>
      verify(null, signedBytes(record, number, issuedAt), publicKey, Buffer.from(receipt, 'base64url')),
  };
}
