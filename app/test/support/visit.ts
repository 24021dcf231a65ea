import { blankGasLine } from '@hvac/core/certificates/blank';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { signed, splitCertificate } from '../../../core/test/certificates';
import { editDraft, startCertificate } from '../../src/data/certificates/commands';
import { addCylinder } from '../../src/data/stock/commands';
import type { Client } from '../../src/sync/types';

export const AUTOSAVES = 41;

const SECTIONS = [
  'customer',
  'site',
  'equipment',
  'pipework',
  'pressure',
  'vacuum',
  'gasLines',
  'leakCheck',
  'running',
  'electrical',
  'instruments',
  'checklist',
  'result',
] as const;

/**
 * Commissions a split for a new customer as the editor does, with gas from the van: a save for each pause in typing,
 * the last of which signs it. `saved` is called after each. Gives the draft's id.
 */
export async function typeVisit(client: Client, serial: string, saved?: (id: Id) => Promise<unknown>): Promise<Id> {
  const { memberId } = client;
  const cylinderNo = `BOC-${serial}`;
  const cylinderId = await addCylinder(client, { memberId, gas: 'R32', use: 'supply', cylinderNo }, 9_000);
  const split = splitCertificate();
  const done: Certificate = {
    ...split,
    customer: {
      name: `Harbour Dental ${serial}`,
      email: `priya@${serial}.example`,
      phone: `0113 496 ${serial.replace(/\D/g, '').padStart(4, '0').slice(-4)}`,
    },
    site: { ...split.site, address: `Unit ${serial}, ${split.site.address}` },
    equipment: { ...split.equipment, serial },
    gasLines: [{ ...blankGasLine(client.newId(), 'added'), grams: 80, reason: 'installation', cylinderId, cylinderNo }],
  };
  const id = await startCertificate(client, 'commissioning');
  const close = client.sync.watch(id);
  for (let save = 1; save <= AUTOSAVES; save++) {
    const filled = SECTIONS.slice(0, Math.ceil(save / 3)).map((section) => [section, done[section]]);
    await editDraft(client, id, (draft) => {
      const next: Certificate = { ...draft, ...Object.fromEntries(filled), recommendations: `Reading ${save} taken.` };
      return save === AUTOSAVES ? signed(next) : next;
    });
    await saved?.(id);
  }
  close();
  return id;
}
