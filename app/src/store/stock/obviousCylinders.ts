import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import { withObviousCylinders } from '@hvac/core/stock/obvious';
import { listCylinders } from '../../data/stock/ledger';
import type { Client } from '../../sync/types';

interface Chooser {
  /** Hears of each edit that the engineer makes. */
  follow(before: Certificate, after: Certificate): void;
  settled(): Promise<void>;
}

/** Gives a cylinder to each gas line begun in this editor, on whichever step, as soon as its gas is known. */
export function cylinderChooser(client: Client, get: () => Certificate, apply: (draft: Certificate) => void): Chooser {
  let open: Id[] = [];
  let choosing = Promise.resolve();

  async function choose(): Promise<void> {
    const van = await listCylinders(client.records, { memberId: client.memberId });
    const draft = get();
    const next = withObviousCylinders(draft, open, van);
    open = open.filter((id) => next.gasLines.some((line) => line.id === id && line.cylinderId === null));
    if (next !== draft) apply(next);
  }

  return {
    follow(before, after) {
      const begun = after.gasLines.filter(({ id }) => !before.gasLines.some((line) => line.id === id));
      open.push(...begun.map(({ id }) => id));
      const regassed = open.length > 0 && before.equipment.refrigerant !== after.equipment.refrigerant;
      // If the van cannot be read, the engineer still chooses.
      if (begun.length > 0 || regassed) choosing = choose().catch(() => undefined);
    },
    settled: () => choosing,
  };
}
