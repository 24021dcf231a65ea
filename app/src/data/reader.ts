import type { Id } from '@hvac/core/records/common';
import type { Kind, Stored } from '@hvac/core/records/kinds';
import type { Sql, SqlValue } from './ports';
import type { ListOptions, Reader } from './types';
import { heldById, isShown, selectHeld, storedOf } from './versions';

export function createReader(sql: Sql): Reader {
  async function getMany<K extends Kind>(kind: K, ids: readonly Id[]): Promise<Stored<K>[]> {
    const found = await heldById(sql, ids);
    return ids.flatMap((id) => {
      const held = found.get(id);
      return held?.kind === kind && isShown(held) ? [storedOf(held) as Stored<K>] : [];
    });
  }

  return {
    getMany,
    get: async (kind, id) => (await getMany(kind, [id]))[0] ?? null,

    async list<K extends Kind>(kind: K, { parentId, limit = -1 }: ListOptions = {}): Promise<Stored<K>[]> {
      const [filter, parent] = parentId === undefined ? ['', []] : ['AND r.parent_id = ?', [parentId]];
      const held = await selectHeld(sql, `r.kind = ? AND r.deleted = 0 ${filter} LIMIT ?`, [kind, ...parent, limit]);
      return held.filter(isShown).map(storedOf) as Stored<K>[];
    },

    query: <Row>(text: string, params?: SqlValue[]) => sql.all<Row>(text, params),

    async setting<T>(name: string): Promise<T | null> {
      const [row] = await sql.all<{ value: string }>('SELECT value FROM settings WHERE name = ?', [name]);
      return row ? (JSON.parse(row.value) as T) : null;
    },
  };
}
