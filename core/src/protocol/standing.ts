import type { Instant } from '../records/common';
import type { Plan, Role } from '../team/plans';

/** What the server holds about a member's place in their company. */
export interface CompanyStanding {
  role: Role;
  plan: Plan;
  /** Null once the plan is paid for. */
  trialEndsAt: Instant | null;
  prefix: string;
  nextNumber: number;
  keyVersion: number;
  /** Someone has left, or lost their keys: the next master online makes a rotation. */
  rotationOwed: boolean;
  /** Starts at 1 and grows with each restore of the server. */
  epoch: number;
  /** Restored without its journal: sync waits for `POST /company/confirm`. */
  unconfirmed: boolean;
}
