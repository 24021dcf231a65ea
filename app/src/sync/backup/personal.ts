import type { Shown } from '@hvac/core/account/backup/records';
import type { Id } from '@hvac/core/records/common';
import { definitionOf } from '@hvac/core/records/kinds';

/** Whether a record belongs in this member's own data. Customers are the company's. */
export function concerns(memberId: Id, record: Shown): boolean {
  if (record.unreadable) return record.author === memberId;
  return definitionOf(record.kind)?.concerns(record, memberId) ?? false;
}
