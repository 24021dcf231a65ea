import { personOf } from '@hvac/core/certificates/people';
import { CertificateRefusal } from '@hvac/core/certificates/transitions';
import { daysAfter } from '@hvac/core/dates/dates';
import { expect } from 'vitest';
import * as commands from '../../src/data/certificates/commands';
import { planSubject, subjectEdit } from '../../src/data/certificates/subjects';
import type { Client } from '../../src/sync/types';
import { gasLine, save } from '../support/van';
import { lawfulMonths, plusMonths, type Finding } from './datesModel';
import { startOfDay } from './stockModel';
import { holds, newMovements, someGrams, someUnit, STOCKED_GAS, type Action, type Visit, type World } from './world';

const FINDINGS: Finding[] = ['none', 'none', 'clean', 'clean', 'leaking', 'repaired'];

export const leakCheckOf = ({ finding }: Visit) => ({
  result: { none: null, clean: 'noLeak', leaking: 'leakFound', repaired: 'leakFound' }[finding],
  repaired: finding === 'repaired',
});

/** One that no other visit has, at most that long ago unless those are all taken. */
function someDay({ dice, visits, today }: World, daysBack: number) {
  let on = daysAfter(today(), -dice.below(daysBack + 1));
  while (visits.some((visit) => visit.on === on && visit.state !== 'discarded')) on = daysAfter(on, -1);
  return on;
}

function someWork(world: World, on: string) {
  const { dice } = world;
  const months = dice.pick([3, 6, 12, 12, null]);
  return {
    ...{ on, finding: dice.pick(FINDINGS), nextService: months && plusMonths(on, months) },
    ...{ added: someGrams(world), recovered: someGrams(world), qty: 1 + dice.below(3) },
  };
}

function someVisit(world: World, client: Client, state: Visit['state']) {
  const visit = world.dice.pick(world.visits.filter((each) => each.state === state && holds(world, client, each)));
  if (visit) world.unshared.set(visit, client);
  return visit;
}

/** Enters the visit on its draft, and signs as this device's member. */
async function enter(world: World, client: Client, visit: Visit) {
  const [supply, recovery] = [world.supply, world.recovery].map(({ id }) => (visit.stockedGas ? id : null));
  const added = gasLine(client, 'added', supply, 0, visit.commissioning ? { reason: 'installation' } : {});
  const recovered = gasLine(client, 'recovered', recovery, 0, { reason: 'leakRepair' });
  const part = { id: client.newId(), stockItemId: world.itemId, description: 'Pump', at: null };
  await save(client, visit.id, ({ equipment, pressure, vacuum, leakCheck, gasLines, parts }) => ({
    equipment: visit.commissioning ? { ...equipment, additionalChargeGrams: visit.added } : equipment,
    visitDate: visit.on,
    nextServiceDate: visit.nextService,
    serviceMonths: null,
    result: visit.finding === 'leaking' ? 'fail' : 'pass',
    pressure: { ...pressure, performed: false },
    vacuum: { ...vacuum, performed: false },
    leakCheck: { ...leakCheck, ...leakCheckOf(visit), location: 'Flare' },
    gasLines: (gasLines.length > 0 ? gasLines : [recovered, added]).map((line) => ({
      ...line,
      grams: visit[line.direction],
    })),
    parts: [{ ...(parts[0] ?? part), qty: visit.qty }],
  }));
  const signer = personOf(client.memberId, (await client.records.get('member', client.memberId)).body);
  await commands.editDraft(client, visit.id, (draft) => ({
    ...draft,
    engineerSignature: { ...draft.engineerSignature, printedName: signer.displayName, signer },
  }));
  visit.signer = world.nameOf(client);
}

/** Its records may have been merged, moved or edited since it was begun. The certificate stays as it was signed. */
async function answerQuestions(client: Client, id: string) {
  const [question] = (await planSubject(client.records, (await client.records.get('certificate', id)).body)).questions;
  if (!question) return;
  const answer = question.answers.find(({ label }) => /^(Keep|Leave|It has moved since)/.test(label));
  expect(answer, question.title).toBeDefined();
  await commands.editDraft(client, id, answer.apply);
  await answerQuestions(client, id);
}

/** Null when it may go either way. Only a device that knows all that the model does can be held to it. */
function shouldIssue({ unshared, supply, recovery }: World, client: Client, visit: Visit, replacing: Visit) {
  if ([...unshared.values()].some((holder) => holder !== client)) return null;
  const outcomes = [supply, recovery].map(({ model }) => {
    const [was, now] = [replacing, visit].map(model.drawOf);
    const unchanged = replacing.state === 'issued' && was.grams === now.grams && was.time === now.time;
    return unchanged || model.fits(visit, replacing);
  });
  return outcomes.includes(false) ? false : outcomes.includes(null) ? null : true;
}

/** Submits and approves `next`, which then stands for the visit. False if a cylinder refuses its gas. */
async function certify(world: World, client: Client, visit: Visit, next: Visit = visit) {
  const expected = shouldIssue(world, client, next, visit);
  await answerQuestions(client, next.id);
  const outcome = await commands.submitCertificate(client, next.id).catch((error) => error);
  const refused = outcome instanceof Error;
  if (refused && !(outcome instanceof CertificateRefusal && /ylinder [AR]1/.test(outcome.message))) throw outcome;
  if (expected !== null) expect(!refused, refused ? outcome.message : 'It was issued').toBe(expected);
  if (refused) return false;

  await commands.approveCertificate(client, next.id);
  const printed = lawfulMonths(outcome.equipment, outcome.site.region);
  Object.assign(visit, next, {
    state: 'issued',
    printedMonths: printed === 'unknown' ? null : printed,
    [visit.state === 'issued' ? 'correctedBy' : 'workedBy']: next.signer,
  });
  world.certified.push({ ...visit });
  return true;
}

async function draft(world: World, client: Client, daysBack: number) {
  const unit = await someUnit(world, client);
  const commissioning = world.dice.percent(20);
  const type = commissioning ? 'commissioning' : 'serviceQuick';
  const visit = {
    ...someWork(world, someDay(world, daysBack)),
    ...{ state: 'draft', commissioning, unitId: unit.id, entered: world.time.ms },
    id: await commands.startCertificate(client, type, { unitId: unit.id }),
    stockedGas: unit.body.refrigerant === STOCKED_GAS,
  } as Visit;
  await enter(world, client, visit);
  world.visits.push(visit);
  world.unshared.set(visit, client);
  return visit;
}

const correcting =
  (change: (world: World, visit: Visit, client: Client) => Promise<Partial<Visit>>, { abandon = false } = {}): Action =>
  async (world, client) => {
    const visit = someVisit(world, client, 'issued');
    if (!visit) return;
    if (!(await client.records.get('certificate', visit.id)).issue) await client.sync.run();
    const next = { ...visit, ...(await change(world, visit, client)) };
    next.id = await commands.correctCertificate(client, visit.id);
    // A line that was entered before its visit's day is entered again on that day.
    if (next.entered < startOfDay(next.on)) next.entered = world.time.ms;
    if (next.unitId !== visit.unitId) {
      await commands.editDraft(client, next.id, await subjectEdit(client.records, { unitId: next.unitId }));
    }
    await enter(world, client, next);
    if (abandon || !(await certify(world, client, visit, next))) {
      await commands.discardDraft(client, next.id, { gasUsed: true });
    }
  };

const otherWork = async (world: World, { on }: Visit) => someWork(world, on);

export const VISIT_ACTIONS: Record<string, Action> = {
  draft: (world, client) => draft(world, client, 0),
  issue: async (world, client) => certify(world, client, await draft(world, client, 1)),
  backDate: async (world, client) => certify(world, client, await draft(world, client, 700)),

  /** It may be a colleague's draft, with their signature or with a new one. */
  async finish(world, client) {
    const visit = someVisit(world, client, 'draft');
    if (visit && world.dice.percent(50)) await enter(world, client, visit);
    if (visit) await certify(world, client, visit);
  },

  correct: correcting(otherWork),
  abandonCorrection: correcting(otherWork, { abandon: true }),
  correctDate: correcting(async (world) => someWork(world, someDay(world, world.dice.pick([2, 400])))),
  correctUnit: correcting(async (world, { stockedGas }, client) => {
    const { id, body } = await someUnit(world, client);
    return stockedGas && body.refrigerant !== STOCKED_GAS ? {} : { unitId: id };
  }),

  async discard(world, client) {
    const visit = someVisit(world, client, 'draft') ?? (await draft(world, client, 2));
    const gasUsed = world.dice.percent(60);
    const kept = await newMovements(client, () => commands.discardDraft(client, visit.id, { gasUsed }));
    visit.state = 'discarded';
    if (!gasUsed || !visit.stockedGas) return;
    for (const { id: cylinderId, model } of [world.supply, world.recovery]) {
      const { id } = kept.find(({ body }) => body.cylinderId === cylinderId);
      model.movements.set(id, model.drawOf(visit));
      world.uncertified.set(id, visit);
      world.unshared.set(id, client);
    }
  },
};
