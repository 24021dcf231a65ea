import type { Instant } from '../records/common';

export const PLAN_IDS = ['solo', 'small', 'team', 'business'] as const;
export type Plan = (typeof PLAN_IDS)[number];
export type Role = 'master' | 'engineer';

export const PLANS: Record<Plan, { name: string; seats: number; suits: string }> = {
  solo: { name: 'Solo', seats: 1, suits: 'One independent engineer' },
  small: { name: 'Small Team', seats: 5, suits: '2 to 5 people' },
  team: { name: 'Team', seats: 15, suits: '6 to 15 people' },
  business: { name: 'Business', seats: 50, suits: '16 to 50 people, with dedicated support' },
};

export const TRIAL_DAYS = 7;
/** How long after a trial the server still takes work that was queued during it. */
export const GRACE_DAYS = 30;
const DAY_MS = 86_400_000;

/** `trialEndsAt` is null once a plan is paid for. */
export interface Entitlement {
  plan: Plan;
  trialEndsAt: Instant | null;
}

type Trial = Pick<Entitlement, 'trialEndsAt'>;

/** Team plans have messages and master approval. */
export function isTeamPlan(plan: Plan): boolean {
  return plan !== 'solo';
}

export function seatLimit(plan: Plan): number {
  return PLANS[plan].seats;
}

/** `seatsTaken` counts active members and open invites. */
export function hasFreeSeat(plan: Plan, seatsTaken: number): boolean {
  return seatsTaken < seatLimit(plan);
}

/** The smallest plan with that many seats, or null when none has. */
export function planForSeats(seats: number): Plan | null {
  return PLAN_IDS.find((plan) => seatLimit(plan) >= seats) ?? null;
}

export function trialEnd(start: Date): Instant {
  return new Date(start.getTime() + TRIAL_DAYS * DAY_MS).toISOString();
}

function msLeft({ trialEndsAt }: Trial, now: Date): number {
  return trialEndsAt === null ? Infinity : Date.parse(trialEndsAt) - now.getTime();
}

/** Whole days, rounded up, or null on a paid plan. A slow device clock never shows more than a full trial. */
export function trialDaysLeft(trial: Trial, now: Date): number | null {
  if (trial.trialEndsAt === null) return null;
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil(msLeft(trial, now) / DAY_MS)));
}

/** After the trial, records can be read and exported but not changed. */
export function isReadOnly(trial: Trial, now: Date): boolean {
  return msLeft(trial, now) <= 0;
}

export function acceptsQueuedWork(trial: Trial, now: Date): boolean {
  return msLeft(trial, now) > -GRACE_DAYS * DAY_MS;
}

export interface Usage {
  seatsTaken: number;
  pendingCertificates: number;
}

/** Why a company cannot move from one plan to another, in words for its master, or null when it can. */
export function planChangeProblem(from: Plan, to: Plan, { seatsTaken, pendingCertificates }: Usage): string | null {
  const { name, seats } = PLANS[to];
  if (seatsTaken > seats) {
    return `${name} has ${seats === 1 ? 'one seat' : `${seats} seats`} and ${seatsTaken} are taken. Remove members or cancel invites first.`;
  }
  if (seats < seatLimit(from) && pendingCertificates > 0) {
    return 'Approve or reject the certificates in the approval queue before moving to a smaller plan.';
  }
  return null;
}
