import type { Equipment } from '../customers/records';
import { isVrf } from '../customers/systems';
import type { Id } from '../records/common';
import { searchKey } from '../text/keys';
import { blankComponent, blankPipeRun } from './blank';
import { formatKg } from './fgas/format';
import { sameGas } from './fgas/refrigerants';
import { fieldName, sectionsOf } from './form';
import { modulesKey, type ModelFacts } from './modelFacts';
import { valueAt, withStored, type PathTo } from './paths';
import { rateFor } from './pipeRuns';
import { formatFigure } from './quantities';
import type { Certificate } from './records';
import { printedValue } from './report';
import { isHeld } from './stages/held';

/* Fills a draft from what the company knows of its model. */

const hasItsModules = ({ modules }: Equipment, facts: ModelFacts): boolean =>
  modules.length === facts.modules.length &&
  modulesKey(modules.map(({ model }) => model)) === modulesKey(facts.modules);

/** Gives the draft the modules and pipe runs that it has not begun. */
function withRows(draft: Certificate, facts: ModelFacts, newId: () => Id): Certificate {
  const { equipment, pipework, type } = draft;
  let next = draft;
  const room = equipment.modules.length <= facts.modules.length;
  if (room && facts.modules.length > 0 && equipment.modules.every(({ model }) => model.trim() === '')) {
    const modules = facts.modules.map((model, n) => ({ ...(equipment.modules[n] ?? blankComponent(newId())), model }));
    next = { ...next, equipment: { ...equipment, modules } };
  }
  const [first, second] = pipework.runs;
  const sized = first && (first.liquidMm ?? first.gasMm ?? first.thirdMm) !== null;
  if (type !== 'commissioning' || second || sized || facts.runs.length === 0) return next;
  // A VRF's runs are one for each size, and a multi-split's one for each head.
  const bySize = isVrf({ ...next.equipment, system: equipment.system ?? facts.system ?? null });
  if (bySize && first && first.lengthM !== null) return next;
  const runs = facts.runs
    .slice(0, bySize ? undefined : 1)
    .map(({ gramsPerMetre: _, ...sizes }, n) => ({ ...(pipework.runs[n] ?? blankPipeRun(newId())), ...sizes }));
  return { ...next, pipework: { ...pipework, runs } };
}

type Value = [path: PathTo<string | number>, value: string | number | null | undefined];

function valuesFor(draft: Certificate, facts: ModelFacts): Value[] {
  const { equipment, pipework, type } = draft;
  const whole = hasItsModules(equipment, facts);
  const installed: Value[] = [
    ['pressure.psBar', isHeld(draft) ? null : facts.psBar],
    ['pipework.prechargedM', facts.prechargedM],
    ...pipework.runs.map(({ id, liquidMm }): Value => [
      `pipework.runs.${id}.gramsPerMetre`,
      rateFor(facts.runs, liquidMm),
    ]),
  ];
  return [
    ['equipment.manufacturer', facts.manufacturer],
    ['equipment.system', facts.system],
    ['equipment.refrigerant', facts.refrigerant],
    ['equipment.typedGwp', facts.typedGwp],
    ['equipment.factoryChargeGrams', whole ? facts.factoryChargeGrams : null],
    ['equipment.capacityKw', whole ? facts.capacityKw : null],
    ...(type === 'commissioning' ? installed : []),
  ];
}

function agrees([path, value]: Value, held: unknown): boolean {
  if (typeof value !== 'string' || typeof held !== 'string') return value === held;
  return path === 'equipment.refrigerant' ? sameGas(value, held) : searchKey(value) === searchKey(held);
}

export interface Recall {
  /** With only its blanks filled. The draft itself, if there are none to fill. */
  filled: Certificate;
  /** With what it says otherwise replaced too. */
  replaced: Certificate;
  differing: Value[0][];
}

export function recall(draft: Certificate, facts: ModelFacts, newId: () => Id): Recall {
  const named = searchKey(draft.equipment.model) === searchKey(facts.model);
  const started = withRows(named ? draft : withStored(draft, 'equipment.model', facts.model), facts, newId);
  const result: Recall = { filled: started, replaced: started, differing: [] };
  for (const [path, value] of valuesFor(started, facts)) {
    const held = valueAt(started, path);
    if (value === null || value === undefined || value === '' || agrees([path, value], held)) continue;
    result.replaced = withStored(result.replaced, path, value);
    if (String(held ?? started.typed[path] ?? '').trim()) result.differing.push(path);
    else result.filled = withStored(result.filled, path, value);
  }
  return result;
}

/** "Factory charge: 0.8 kg → 0.76 kg" */
export function differences({ filled, replaced, differing }: Recall): string[] {
  return sectionsOf(replaced).flatMap(({ groups }) =>
    groups.flatMap((group) =>
      group.fields
        .filter(({ path }) => differing.some((each) => each === path))
        .map((field) => {
          const [from, to] = [filled, replaced].map((side) => printedValue(side, { ...field, printed: undefined }));
          return `${fieldName(group, field)}: ${from || filled.typed[field.path]} → ${to}`;
        }),
    ),
  );
}

/** The draft has several modules, and still the factory charge of its first alone. */
export function chargeIsOfOneModule({ equipment }: Certificate, facts: ModelFacts): boolean {
  const alone = facts.modules.length === 0 && searchKey(facts.model) === searchKey(equipment.model);
  const { modules, factoryChargeGrams } = equipment;
  return alone && modules.length > 0 && factoryChargeGrams !== null && factoryChargeGrams === facts.factoryChargeGrams;
}

/** Those that have something to add. Once the draft has its modules and its gas, only their combination does. */
export function suits<Known extends { facts: ModelFacts }>(draft: Certificate, known: readonly Known[]): Known[] {
  const { equipment } = draft;
  const isNamed = ({ facts }: Known): boolean => searchKey(facts.model) === searchKey(equipment.model);
  const exact = known.filter((each) => isNamed(each) && hasItsModules(equipment, each.facts));
  const settled = equipment.refrigerant.trim() !== '' && equipment.factoryChargeGrams !== null;
  const named = equipment.modules.some(({ model }) => model.trim());
  const short = known.some(({ facts }) => chargeIsOfOneModule(draft, facts));
  const open = short ? known.filter((each) => isNamed(each) && each.facts.modules.length > 0) : settled ? [] : known;
  const candidates = exact.length > 0 && named ? exact : [...new Set([...exact, ...open])];
  return candidates.filter(({ facts }) => {
    const { filled, differing } = recall(draft, facts, () => '');
    return filled !== draft || (short && differing.includes('equipment.factoryChargeGrams'));
  });
}

/** What the offer says that it holds, less what would not apply to this draft. */
export function offerText(draft: Certificate, facts: ModelFacts): string {
  const { manufacturer, refrigerant, factoryChargeGrams, capacityKw, psBar, prechargedM, runs } = facts;
  const whole = hasItsModules(withRows(draft, facts, () => '').equipment, facts);
  const installing = draft.type === 'commissioning';
  return [
    manufacturer,
    refrigerant,
    whole && factoryChargeGrams !== null && formatKg(factoryChargeGrams),
    whole && capacityKw && formatFigure(capacityKw, 'kw'),
    installing && !isHeld(draft) && psBar && `PS ${formatFigure(psBar, 'bar')}`,
    installing && prechargedM && `${formatFigure(prechargedM, 'metres')} pre-charged`,
    installing && runs.length > 0 && `pipe sizes${runs.some((run) => run.gramsPerMetre) ? ' and rates' : ''}`,
  ]
    .filter(Boolean)
    .join(', ');
}
