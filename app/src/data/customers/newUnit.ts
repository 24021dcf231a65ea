import { newQrToken, QR_TOKEN_BYTES } from '@hvac/core/labels/token';
import type { Id } from '@hvac/core/records/common';
import type { Equipment, Unit } from '@hvac/core/customers/records';
import type { Client } from '../../sync/types';

export function newUnit(client: Pick<Client, 'randomBytes'>, siteId: Id, equipment: Equipment): Unit {
  const qrToken = newQrToken(client.randomBytes(QR_TOKEN_BYTES));
  return {
    ...equipment,
    siteId,
    qrToken,
    serviceMonths: null,
    importedDue: null,
    booking: null,
    snooze: null,
    retired: null,
  };
}
