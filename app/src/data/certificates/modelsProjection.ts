import { modelFactsOf, modulesKey } from '@hvac/core/certificates/modelFacts';
import { searchKey } from '@hvac/core/text/keys';
import { deleteRows, insertRows } from '../rows';
import type { Projection } from '../types';

/** What each issued commissioning says of its outdoor model and its heads' models. */
export const modelsProjection: Projection = {
  name: 'models',
  version: 1,
  kinds: ['certificate'],
  tables: ['known_models', 'known_heads'],
  schema: `
    CREATE TABLE known_models (id TEXT PRIMARY KEY, model TEXT, modules TEXT, latest TEXT, facts TEXT);
    CREATE INDEX known_models_latest ON known_models (model, modules, latest);
    CREATE TABLE known_heads (id TEXT, model TEXT, latest TEXT, kw REAL, PRIMARY KEY (id, model)) WITHOUT ROWID;
    CREATE INDEX known_heads_latest ON known_heads (model, latest);`,

  async apply(sql, written, removed) {
    const models = [];
    const heads = [];
    const withdrawn = removed.map(({ id }) => id);
    for (const { kind, id, body } of written) {
      if (kind !== 'certificate' || body.status === 'draft') continue;
      withdrawn.push(id);
      if (body.status !== 'issued' || body.type !== 'commissioning') continue;
      const facts = modelFactsOf(body);
      const [model, latest] = [searchKey(facts.model), `${body.visitDate} ${body.updatedAt} ${id.slice(0, 8)}`];
      // Nobody can tell what the charge of an unnamed module was.
      if (model && facts.modules.every(searchKey)) {
        models.push({ id, model, modules: modulesKey(facts.modules), latest, facts: JSON.stringify(facts) });
      }
      const sizes = body.equipment.indoorUnits.flatMap(({ model: name, capacityKw: kw }) =>
        kw && searchKey(name) ? [[searchKey(name), kw] as const] : [],
      );
      for (const [name, kw] of new Map(sizes)) heads.push({ id, model: name, latest, kw });
    }
    await deleteRows(sql, 'known_models', 'id', withdrawn);
    await deleteRows(sql, 'known_heads', 'id', withdrawn);
    await insertRows(sql, 'known_models', models);
    await insertRows(sql, 'known_heads', heads);
  },
};
