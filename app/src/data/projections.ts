import { certificatesProjection } from './certificates/projection';
import { timersProjection } from './certificates/timers';
import { modelsProjection } from './certificates/modelsProjection';
import { customersProjection } from './customers/projection';
import { stockProjection } from './stock/projection';
import { dueProjection } from './reminders/projection';
import { logosProjection } from './logos';
import { messagesProjection } from './messages/projection';
import type { Projection } from './types';

/** Applied in this order, so a projection may read the tables of those before it. */
export const projections: readonly Projection[] = [
  certificatesProjection,
  modelsProjection,
  customersProjection,
  stockProjection,
  dueProjection,
  messagesProjection,
  logosProjection,
  timersProjection,
];
