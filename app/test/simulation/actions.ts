import { contentFingerprint } from '@hvac/core/certificates/fingerprint';
import { usingOffer } from '@hvac/core/certificates/offering';
import { approve, reject, reopen } from '@hvac/core/certificates/transitions';
import type { Actor, Certificate, CertificateStatus, GasLine } from '@hvac/core/certificates/records';
import type { Stored } from '@hvac/core/records/kinds';
import { issued, signed, splitCertificate } from '../../../core/test/certificates';
import { discardDraft, mayMove } from '../../src/data/certificates/commands';
import { moveGas } from '../../src/data/stock/commands';
import { replaceRecoveryCode } from '../../src/sync/account/rotation';
import type { Client } from '../../src/sync/types';
import type { World } from './world';

type Action = (world: World, client: Client, index: number) => Promise<unknown>;

const TEMPLATE = splitCertificate();

export const wordsIn = (value: unknown): string[] => JSON.stringify(value).match(/<\d+>/g) ?? [];

function word({ promises, log }: World): string {
  const text = `<${log.length}>`;
  promises.words.add(text);
  return text;
}

function actorOf({ memberId, clock }: Client): Actor {
  return { memberId, memberName: 'Sam', at: clock.now().toISOString() };
}

function gasLine(world: World, client: Client): GasLine {
  const line = {
    ...TEMPLATE.gasLines[0]!,
    id: client.newId(),
    cylinderId: world.cylinderId,
    grams: 1 + world.dice.below(500),
    // Any other reason would have to agree with the additional charge.
    reason: 'leakRepair' as const,
  };
  world.promises.gasLines.set(line.id, line.grams);
  return line;
}

const isMaster = (client: Client): boolean => client.standing.getState().role === 'master';

/** Changes one certificate of that status, anyone's, if the device has one that this member may change. */
function change(
  status: CertificateStatus,
  how: (certificate: Certificate, world: World, client: Client) => Promise<Certificate> | Certificate,
): Action {
  return async (world, client) => {
    const mayChange = ({ body }: Stored<'certificate'>): boolean =>
      body.status === status && (status !== 'pending' || isMaster(client));
    const chosen = world.dice.pick((await client.records.list('certificate')).filter(mayChange));
    if (!chosen) return;
    world.log.push(`  ${chosen.id}`);
    const next = await how(chosen.body, world, client);
    if (status === 'draft' && next.status !== 'draft') {
      const { submitted, mayFork } = world.promises;
      if (submitted.has(chosen.id)) mayFork.add(chosen.id);
      submitted.set(chosen.id, contentFingerprint(next));
    }
    await client.records.put('certificate', chosen.id, { ...next, updatedAt: actorOf(client).at });
  };
}

/** Deleting a record is a decision to lose what it held. */
function forgive({ promises }: World, body: object): void {
  for (const text of wordsIn(body)) promises.words.delete(text);
  for (const id of promises.gasLines.keys()) if (JSON.stringify(body).includes(id)) promises.gasLines.delete(id);
}

/** Each with how often it is chosen. */
export const ACTIONS: Record<string, [weight: number, Action]> = {
  sync: [30, (world, _, index) => world.sync(index)],
  syncTogether: [3, (world) => Promise.all(world.seats.map((_, index) => world.sync(index)))],
  relaunch: [3, (world, _, index) => world.relaunch(index, false)],
  backUpServer: [2, (world) => world.backUp()],
  restoreServer: [2, (world) => world.restore()],
  copyFolder: [2, async (world) => world.copyFolder()],
  putFolderBack: [2, (world) => world.putFolderBack()],

  newKey: [
    1,
    async (world, client, index) => {
      // Only the engineer has one device, so no other is left holding the old recovery code.
      if (isMaster(client)) return;
      const faults = world.faultPercent;
      world.faultPercent = 0;
      await world.sync(index);
      await replaceRecoveryCode(world.seats[index]!);
      world.faultPercent = faults;
    },
  ],

  newDraft: [
    5,
    async (world, client) => {
      const customerId = world.dice.pick(await client.records.list('customer'))?.id ?? null;
      const fields = {
        customerId,
        engineerId: client.memberId,
        defects: word(world),
        gasLines: [gasLine(world, client)],
      };
      await client.records.put('certificate', client.newId(), {
        ...TEMPLATE,
        equipment: { ...TEMPLATE.equipment, additionalChargeGrams: null },
        ...fields,
        updatedAt: actorOf(client).at,
      });
    },
  ],
  type: [
    14,
    change('draft', (draft, world) => {
      const field = world.dice.pick(['defects', 'recommendations'] as const)!;
      return { ...draft, [field]: draft[field] + word(world) };
    }),
  ],
  useOffer: [
    2,
    change('draft', (draft, world) => {
      const offer = world.dice.pick(draft.offers);
      if (!offer) return draft;
      // Choosing one value is a decision to lose the other.
      const next = usingOffer(draft, offer);
      const kept = wordsIn(next);
      forgive(
        world,
        wordsIn(draft).filter((text) => !kept.includes(text)),
      );
      return next;
    }),
  ],
  addGas: [
    3,
    change('draft', (draft, world, client) => ({ ...draft, gasLines: [...draft.gasLines, gasLine(world, client)] })),
  ],
  addPhoto: [
    3,
    change('draft', async (draft, world, client) => {
      const bytes = world.dice.bytes(64);
      const image = { ...(await client.media.add(bytes, 'image/jpeg')), width: 1, height: 1 };
      world.promises.photos.set(image.id, bytes);
      return { ...draft, photos: [...draft.photos, { image, caption: word(world), takenAt: actorOf(client).at }] };
    }),
  ],
  discard: [
    1,
    async (world, client) => {
      const drafts = (await client.records.list('certificate')).filter(({ body }) => body.status === 'draft');
      const chosen = world.dice.pick(drafts.filter(({ body }) => mayMove(client, body, 'discarded')));
      if (!chosen) return;
      forgive(world, chosen.body);
      world.promises.mayFork.add(chosen.id);
      await discardDraft(client, chosen.id, { gasUsed: false });
    },
  ],
  submit: [
    6,
    change('draft', (draft, world) => {
      // The submit sheet lists the offers that are about to be dropped.
      forgive(world, draft.offers);
      return { ...issued(signed(draft), world.isTeam), conflictOf: draft.conflictOf };
    }),
  ],
  approve: [5, change('pending', (pending, _, client) => approve(pending, actorOf(client)))],
  reject: [4, change('pending', (pending, _, client) => reject(pending, actorOf(client), 'Check the serial'))],
  reopen: [5, change('rejected', (rejected, _, client) => reopen(rejected, actorOf(client)))],

  newCustomer: [
    2,
    (world, client) =>
      client.records.put('customer', client.newId(), { name: word(world), email: '', phone: '', notes: '' }),
  ],
  editCustomer: [
    8,
    async (world, { records }) => {
      const chosen = world.dice.pick(await records.list('customer'));
      const field = world.dice.pick(['name', 'phone', 'notes'] as const)!;
      if (chosen) await records.patch('customer', chosen.id, { [field]: chosen.body[field] + word(world) });
    },
  ],
  deleteCustomer: [
    1,
    async (world, { records }) => {
      const chosen = world.dice.pick(await records.list('customer'));
      if (!chosen) return;
      forgive(world, chosen.body);
      await records.remove('customer', chosen.id);
    },
  ],

  useGas: [
    2,
    async (world, client) => {
      const grams = 1 + world.dice.below(500);
      await moveGas(client, world.cylinderId, { kind: 'added', grams, note: word(world) });
      world.promises.gasMovedGrams += grams;
    },
  ],
  message: [
    3,
    async (world, client) => {
      if (!world.isTeam) return;
      const { conversationId } = world;
      await client.records.put('message', client.newId(), {
        conversationId,
        sentAt: actorOf(client).at,
        type: 'text',
        text: word(world),
      });
    },
  ],
};
