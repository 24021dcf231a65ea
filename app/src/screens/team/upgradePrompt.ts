import { PLANS, planForSeats, type Plan } from '@hvac/core/team/plans';
import { nav } from '../../navigation/useNav';
import { confirm } from '../../store/feedback';

export async function promptUpgrade(plan: Plan): Promise<void> {
  const { name, seats } = PLANS[plan];
  const larger = planForSeats(seats + 1);
  const full =
    seats === 1 ? `${name} has one seat.` : `All ${seats} seats on ${name} are taken by members and invites.`;
  const next = larger ? `${PLANS[larger].name} has ${PLANS[larger].seats}.` : 'Remove a member or cancel an invite.';
  const title = larger ? 'Upgrade to invite more people' : 'No seats left';
  if (await confirm({ title, message: `${full} ${next}`, label: 'See plans', cancelLabel: 'Not now' })) nav.go('Plan');
}
