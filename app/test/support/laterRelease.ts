import { definitionOf } from '@hvac/core/records/kinds';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { call } from '../../src/api/client';
import { sealVersion } from '../../src/sync/seal';
import { nodeCipher } from './nodeDevice';

/** As another release of the app might write it. */
export function sealAs(client, kind, id, payload, base = null, keys = client.keys) {
  const text = JSON.stringify(payload);
  return sealVersion(nodeCipher, keys, client.companyId, {
    kind,
    id,
    op: randomUUID(),
    base,
    author: client.memberId,
    payload,
    text,
  });
}

export const push = (client, records) => call(client.api, 'POST /sync/push', { body: { epoch: null, records } });

/** Gives a kind its next version until the test ends, as an update would. */
export function update(kind, changes = {}) {
  const definition = definitionOf(kind);
  const before = { ...definition };
  Object.assign(definition, { version: before.version + 1 }, changes);
  onTestFinished(() => void Object.assign(definition, before));
}
