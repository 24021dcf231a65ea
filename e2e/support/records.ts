import { blankEquipment } from '@hvac/core/certificates/blank';
import type { Certificate } from '@hvac/core/certificates/types';
import { isTeamPlan } from '@hvac/core/team/plans';
import {
  approveCertificate,
  editDraft,
  startCertificate,
  submitCertificate,
} from '../../app/src/data/certificates/commands';
import { newUnit } from '../../app/src/data/customers/newUnit';
import { addCylinder, addItem } from '../../app/src/data/stock/commands';
import type { Client } from '../../app/src/sync/types';
import { linkToRecords } from '../../app/test/support/certificates';
import { syncAll } from '../../app/test/support/network';
import { signed } from '../../core/test/certificates';
import { picture } from './actions';

const CUSTOMER = { name: 'Harbour Dental', email: 'priya@harbour.example', phone: '0113 496 0456' };
const SITE = { address: '12 Wharf Street, Leeds LS2 7EQ', region: 'GB' } as const;
const EQUIPMENT = {
  manufacturer: 'Daikin',
  model: 'RXM35R5V1B',
  serial: 'J012345',
  refrigerant: 'R32',
  factoryChargeGrams: 760,
};

/** Any fields of a certificate. A section, such as `customer` or `equipment`, may be given in part. */
type Visit = { [Key in Exclude<keyof Certificate, 'photos'>]?: Partial<Certificate[Key]> } & {
  /** How many. */
  photos?: number;
  unsigned?: boolean;
};

const isSection = (value) => value?.constructor === Object;

function overlay(base, fields) {
  const given = Object.entries(fields).map(([key, value]) => [
    key,
    isSection(value) && isSection(base[key]) ? overlay(base[key], value) : value,
  ]);
  return { ...base, ...Object.fromEntries(given) };
}

async function addPhoto(client: Client, seed: number) {
  const { buffer, mimeType } = picture(seed);
  const file = await client.media.add(new Uint8Array(buffer), mimeType);
  return { image: { ...file, width: 320, height: 240 }, caption: '', takenAt: client.clock.now().toISOString() };
}

async function addDraft(client: Client, visit: Visit = {}) {
  const { type = 'commissioning', customerId, siteId, unitId, photos: count = 0, unsigned, ...fields } = visit;
  const id = await startCertificate(client, type, { customerId, siteId, unitId });
  const photos = await Promise.all(Array.from({ length: count }, (_, seed) => addPhoto(client, seed)));
  await editDraft(client, id, (started) => {
    const least = overlay(started, {
      ...(!started.customerId && { customer: CUSTOMER }),
      ...(!started.siteId && { site: SITE }),
      ...(!started.unitId && { equipment: EQUIPMENT }),
      pressure: { performed: false },
      vacuum: { performed: false },
      photos,
    });
    const draft = overlay(least, fields);
    return unsigned ? draft : signed(draft, draft.customer.name);
  });
  await linkToRecords(client, id);
  return id;
}

/** Makes records with the app's own commands. Each has ordinary values for whatever is not given. */
export function recordsOf(client: Client) {
  async function does<Result>(work: (client: Client) => Promise<Result>) {
    await syncAll(client);
    const result = await work(client);
    await syncAll(client);
    return result;
  }

  async function put(kind, body) {
    const id = client.newId();
    await does(({ records }) => records.put(kind, id, body));
    return id;
  }

  /** With one site, at `address`. */
  async function customer({ address = SITE.address, ...fields } = {}) {
    const customerId = await put('customer', { ...CUSTOMER, notes: '', ...fields });
    return { customerId, siteId: await put('site', { ...SITE, address, customerId }) };
  }

  return {
    /** Anything else, as in `sam.does((client) => moveGas(client, id, movement))`. */
    does,
    /** A new record of any kind. Gives its id. */
    put,
    customer,

    /** At `siteId`, or else at a new customer's. */
    async unit({ siteId, customerId, ...fields }: Record<string, unknown> & { siteId?: string } = {}) {
      const at = siteId ? { customerId, siteId } : await customer();
      const unit = newUnit(client, at.siteId, { ...blankEquipment(), ...EQUIPMENT });
      return { ...at, unitId: await put('unit', { ...unit, ...fields }) };
    },

    /** In this member's van, as is a part. */
    cylinder: (cylinderNo: string, grams: number, fields = {}) =>
      does(() =>
        addCylinder(client, { memberId: client.memberId, gas: 'R32', use: 'supply', cylinderNo, ...fields }, grams),
      ),
    part: (name: string, qty: number, fields = {}) =>
      does(() => addItem(client, { memberId: client.memberId, name, sku: '', minQty: 0, ...fields }, qty)),

    /** The least that can be submitted, signed by both. Gives its id. */
    draft: (visit?: Visit) => does(() => addDraft(client, visit)),

    /** Numbered, or pending if an engineer on a team plan makes it. */
    async certificate(visit?: Visit) {
      const id = await does(() => addDraft(client, visit));
      const { customerId, siteId, unitId } = await does(() => submitCertificate(client, id));
      const { plan, role } = client.standing.getState();
      if (isTeamPlan(plan) && role === 'master') await does(() => approveCertificate(client, id));
      const { issue } = await client.records.get('certificate', id);
      return { id, number: issue?.number, customerId, siteId, unitId };
    },

    approve: (id: string) => does(() => approveCertificate(client, id)),
  };
}
