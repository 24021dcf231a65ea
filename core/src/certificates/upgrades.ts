import type { Versioned } from '../records/definition';

type Body = Versioned['body'];

/** Format 1 asked only how the charge is worked out. An answer that was given or used becomes the system's type. */
export function systemFromMethod(body: Body): Body {
  const { method, prechargedM } = (body.pipework ?? {}) as Body;
  const equipment = (body.equipment ?? {}) as Body & { indoorUnits?: unknown[]; modules?: unknown[] };
  const several = (equipment.indoorUnits?.length ?? 0) > 1 || Boolean(equipment.modules?.length);
  const asSplit = several && typeof prechargedM === 'number' ? 'multi' : null;
  const system = method === 'vrf' ? 'vrf' : asSplit;
  return system ? { ...body, equipment: { ...equipment, system } } : body;
}
