import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { SecretStore } from '../../data/ports';
import { splitKeys, type Ring } from './wrap';

/** What the keychain holds for one account. */
export interface Vault {
  ring: Ring;
  code: Uint8Array;
  /** Its owner has said that the code is saved somewhere else. */
  codeSaved: boolean;
  /** A replacement that the server may or may not have taken. Kept first, so that a lost reply loses no key. */
  nextCode: Uint8Array | null;
}

interface Index {
  format: 1;
  pages: number;
  code: string;
  codeSaved: boolean;
  nextCode: string | null;
}

/** Some keychains refuse a value over 2 KB. */
const KEYS_A_PAGE = 32;

const indexName = (scope: string): string => `${scope}.keys`;
const pageNames = (scope: string, pages: number): string[] =>
  Array.from({ length: pages }, (_, page) => `${scope}.ring.${page}`);

async function readIndex(secrets: SecretStore, scope: string): Promise<Index | null> {
  return JSON.parse((await secrets.get(indexName(scope))) ?? 'null') as Index | null;
}

/** Null when any of it is missing, which leads to recovery and never to a new key. */
export async function readVault(secrets: SecretStore, scope: string): Promise<Vault | null> {
  const index = await readIndex(secrets, scope);
  if (!index) return null;
  const pages = await Promise.all(pageNames(scope, index.pages).map((name) => secrets.get(name)));
  if (!pages.every((page) => page !== null)) return null;
  return {
    ring: pages.flatMap((page) => splitKeys(base64.decode(page))),
    code: base64.decode(index.code),
    codeSaved: index.codeSaved,
    nextCode: index.nextCode ? base64.decode(index.nextCode) : null,
  };
}

/** The ring only grows and the index goes last, so an interrupted write leaves a usable vault. */
export async function writeVault(secrets: SecretStore, scope: string, vault: Vault): Promise<void> {
  const pages = Math.ceil(vault.ring.length / KEYS_A_PAGE);
  for (const [page, name] of pageNames(scope, pages).entries()) {
    const keys = vault.ring.slice(page * KEYS_A_PAGE, (page + 1) * KEYS_A_PAGE);
    await secrets.set(name, base64.encode(concatBytes(...keys)));
  }
  const index: Index = {
    format: 1,
    pages,
    code: base64.encode(vault.code),
    codeSaved: vault.codeSaved,
    nextCode: vault.nextCode && base64.encode(vault.nextCode),
  };
  await secrets.set(indexName(scope), JSON.stringify(index));
}

export async function removeVault(secrets: SecretStore, scope: string): Promise<void> {
  const pages = (await readIndex(secrets, scope))?.pages ?? 0;
  for (const name of [...pageNames(scope, pages), indexName(scope)]) await secrets.remove(name);
}
