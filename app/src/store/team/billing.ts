import { PLANS, isReadOnly, planChangeProblem, type Plan } from '@hvac/core/team/plans';
import { call } from '../../api/client';
import { listCertificates } from '../../data/certificates/list';
import { localBilling } from '../../sync/account/billing';
import { getClient } from '../client';
import { confirm, toast } from '../feedback';

export async function choosePlan(plan: Plan): Promise<void> {
  const client = getClient();
  const billing = localBilling(client);
  const [current, { seats }, queue] = await Promise.all([
    billing.getEntitlement(),
    call(client.api, 'GET /members'),
    listCertificates(client.records, { status: 'pending' }),
  ]);
  const pendingCertificates = queue.filter(({ state }) => state === 'pending').length;
  const problem = planChangeProblem(current.plan, plan, { seatsTaken: seats.used, pendingCertificates });
  // Approving is a change, so once the trial is over the queue can be cleared only on a team plan.
  const isStuck = pendingCertificates > 0 && isReadOnly(client.standing.getState(), client.clock.now());
  if (problem)
    throw new Error(isStuck ? `${problem} Choose ${PLANS[current.plan].name} for now, to clear the queue.` : problem);

  const { name } = PLANS[plan];
  const message = 'This server takes no payments, so nothing is charged.';
  if (!(await confirm({ title: `Choose ${name}?`, message, label: 'Confirm plan' }))) return;
  await billing.purchase(plan);
  toast(`You are on ${name}. Nothing was charged.`);
}

export async function restorePlan(): Promise<void> {
  const { plan, trialEndsAt } = await localBilling(getClient()).restore();
  const { name } = PLANS[plan];
  toast(trialEndsAt ? `No paid plan was found. This is a trial of ${name}.` : `You are on ${name}.`, 'info');
}
