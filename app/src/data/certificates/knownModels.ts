import type { ModelFacts } from '@hvac/core/certificates/modelFacts';
import { searchKey } from '@hvac/core/text/keys';
import { modelsLike } from '../customers/queries';
import type { Reader } from '../types';

export interface KnownModel {
  facts: ModelFacts;
  /** Where they came from, to follow "From". */
  source: string;
}

export interface KnownHead {
  kw: number;
  source: string;
}

const LEAST_TYPED = 3;
const MOST_READ = 12;

const sourceOf = (number: string | null): string => number ?? 'a certificate that awaits its number';

/** The id of the latest certificate that still stands, among those of the outer query's `kind`. */
const latestOf = (table: string, alike: string): string =>
  `SELECT other.id FROM ${table} other CROSS JOIN certificates standing ON standing.id = other.id
   WHERE ${alike} AND supersededBy IS NULL AND state IN ('issued', 'awaitingNumber') ORDER BY latest DESC LIMIT 1`;

/** Models that begin with the text, as last commissioned, alone and with other modules. Then any that only a unit has. */
export async function knownModels(reader: Reader, text: string): Promise<KnownModel[]> {
  const key = searchKey(text);
  if (key.length < LEAST_TYPED) return [];
  const rows = await reader.query<{ facts: string; number: string | null }>(
    `SELECT facts, number
     FROM (SELECT DISTINCT model, modules FROM known_models
           WHERE model >= ?1 AND model < ?1 || char(1114111) ORDER BY model, modules LIMIT ${MOST_READ}) kind
     CROSS JOIN known_models known
       ON known.id = (${latestOf('known_models', 'other.model = kind.model AND other.modules = kind.modules')})
     CROSS JOIN certificates ON certificates.id = known.id`,
    [key],
  );
  const certified = rows.map(({ facts, number }) => ({
    facts: JSON.parse(facts) as ModelFacts,
    source: sourceOf(number),
  }));
  const covered = certified.map(({ facts }) => searchKey(facts.model));
  const others = (await modelsLike(reader, text)).filter(({ model }) => !covered.includes(searchKey(model)));
  return [
    ...certified,
    ...others.map((plate) => ({ facts: { ...plate, modules: [], runs: [] }, source: 'a unit on record' })),
  ];
}

/** By the model's `searchKey`. */
export async function knownHeads(reader: Reader): Promise<Record<string, KnownHead>> {
  const rows = await reader.query<{ model: string; kw: number; number: string | null }>(
    `SELECT kind.model, kw, number FROM (SELECT DISTINCT model FROM known_heads) kind
     CROSS JOIN known_heads known
       ON known.model = kind.model AND known.id = (${latestOf('known_heads', 'other.model = kind.model')})
     CROSS JOIN certificates ON certificates.id = known.id`,
  );
  return Object.fromEntries(rows.map(({ model, kw, number }) => [model, { kw, source: sourceOf(number) }]));
}
