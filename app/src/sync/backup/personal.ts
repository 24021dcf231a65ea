import type { Shown } from '@hvac/core/account/backup/records';
import type { Certificate } from '@hvac/core/certificates/records';
import type { Id } from '@hvac/core/records/common';
import type { StockItem } from '@hvac/core/stock/records';

/** Whether a record is about this member, or gives the context of one that is. Customers are the company's. */
export function concerns(memberId: Id, { kind, id, author, body, unreadable }: Shown): boolean {
  if (unreadable) return author === memberId;
  switch (kind) {
    case 'company':
    case 'conversation':
      return true;
    case 'member':
      return id === memberId;
    case 'certificate': {
      const { engineerId, audit } = body as Certificate;
      return engineerId === memberId || audit.some((entry) => entry.memberId === memberId);
    }
    case 'stockItem':
    case 'cylinder':
      return (body as Pick<StockItem, 'memberId'>).memberId === memberId;
    case 'message':
    case 'readMarker':
    case 'certificateEvent':
    case 'stockMovement':
    case 'gasMovement':
      return author === memberId;
    default:
      return false;
  }
}
