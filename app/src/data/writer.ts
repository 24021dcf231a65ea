import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { hasTrait, type Kind } from '@hvac/core/records/kinds';
import { statusOf } from '@hvac/core/records/links';
import { addNote, removeNote, setRefusal } from './attention';
import { CertificateIssued, RecordGone, UpdateNeeded } from './errors';
import { chainsOf, enqueue, keepAncestors, type Entry, type NewEntry } from './outbox';
import { createReader } from './reader';
import type { Transaction } from './transaction';
import type { Writer } from './types';
import { heldById, needsUpdate, type Held, type Version } from './versions';

export interface WriteRules {
  refusal(): Error | null;
  /** Outbox entries up to this position may have reached the server, so they are never rewritten. */
  sentThrough(): number;
}

export function createWriter(tx: Transaction, rules: WriteRules): Writer {
  const reader = createReader(tx.sql);

  /** An unsent autosave is replaced by the next. */
  function replaces(last: Entry, next: Version): boolean {
    const statuses = [last, next].map(({ kind, payload }) => statusOf(kind, payload.body));
    const sameStep = statuses[0] === statuses[1] && (statuses[0] === null || statuses[0] === 'draft');
    return sameStep && (last.position > rules.sentThrough() || last.refusal !== null);
  }

  /** A submission holds all that its draft did, so a draft that has never left the device need not go before it. */
  function supersedes(last: Entry, next: Version): boolean {
    const [from, to] = [last, next].map(({ kind, payload }) => statusOf(kind, payload.body));
    return from === 'draft' && (to === 'pending' || to === 'issued') && last.position > rules.sentThrough();
  }

  async function write(kind: Kind, bodies: ReadonlyMap<Id, object | null>): Promise<void> {
    const readOnly = hasTrait(kind, 'afterTrial') ? null : rules.refusal();
    if (readOnly) throw readOnly;
    const before = await heldById(tx.sql, [...bodies.keys()]);
    const unsent = [...before.values()].filter((held) => held.unsent).map(({ id }) => id);
    const chains = await chainsOf(tx.sql, unsent);
    const [entries, ancestors, shown]: [NewEntry[], Version[], Held[]] = [[], [], []];

    for (const [id, fields] of bodies) {
      const held = before.get(id);
      if (!fields && !held?.payload.body) continue;
      if (held) assertEditable(kind, held);
      const body = fields && { ...(held?.payload.body as object | null), ...fields };
      const version = held && !body ? tx.delete(held) : tx.compose(kind, id, body, held?.payload.edits ?? {});
      if (kind === 'certificate') tx.statuses.add(statusOf(kind, body));
      if (isCopy(held) && statusOf(kind, body) !== 'draft') await removeNote(tx, `${id}.copied`);
      const last = chains.get(id)?.at(-1);
      if (last && replaces(last, version)) entries.push({ ...version, position: last.position, base: last.base });
      else if (last && supersedes(last, version)) {
        // It goes to the back, behind the customer, site and unit that submitting has just saved.
        await tx.sql.run('DELETE FROM outbox WHERE position = ?', [last.position]);
        entries.push({ ...version, base: last.base });
      } else entries.push({ ...version, base: held?.op ?? null });
      if (held && !last) ancestors.push(held);
      shown.push({ acceptedOp: null, seq: null, issue: null, ...held, ...version, unsent: true });
    }

    // An edit may be what a refused record needed, so it is tried again.
    for (const [id, chain] of chains) {
      if (chain.some(({ refusal }) => refusal !== null)) await setRefusal(tx, { kind, id }, null);
    }
    await keepAncestors(tx.sql, ancestors);
    await enqueue(tx.sql, entries);
    await tx.show(shown);
  }

  return {
    ...reader,
    put: (kind, id, body) => write(kind, new Map([[id, body]])),
    putMany: (kind, records) => write(kind, new Map(records.map(({ id, body }) => [id, body]))),

    async remove(kind, id) {
      if (hasTrait(kind, 'chat')) throw new Error('Messages cannot be deleted.');
      await write(kind, new Map([[id, null]]));
    },

    async patch(kind, id, fields) {
      if (!(await reader.get(kind, id))) throw new RecordGone();
      await write(kind, new Map([[id, fields]]));
    },

    noteMissed: (id, offers) => addNote(tx, { kind: 'certificate', id }, { reason: 'missed', offers }),

    async setSetting(name, value) {
      await tx.remember(name, value);
      tx.kinds.add('setting');
      tx.ids.add(name);
    },
  };
}

function isCopy(held: Held | undefined): boolean {
  return held?.kind === 'certificate' && Boolean((held.payload.body as Certificate | null)?.conflictOf);
}

function assertEditable(kind: Kind, held: Held): void {
  if (held.kind !== kind) throw new Error(`The id ${held.id} already belongs to a ${held.kind}.`);
  if (needsUpdate(held)) throw new UpdateNeeded();
  if (statusOf(kind, held.payload.body) === 'issued') throw new CertificateIssued();
}
