import { formatInstant } from '@hvac/core/dates/dates';
import { GRACE_DAYS, PLANS, PLAN_IDS, isTeamPlan, type Plan } from '@hvac/core/team/plans';
import type { ServerInfo } from '@hvac/core/protocol/account';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { Card, Row, Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colours } from '../../constants/theme';
import { choosePlan, restorePlan } from '../../store/team/billing';
import { getClient, useStanding } from '../../store/client';
import { useTrialDaysLeft } from '../../store/team/readOnly';
import { useServerInfo } from '../../store/request';
import { trialLine } from './TrialNotice';

const contactOf = (server: ServerInfo): string => server.supportContact ?? 'whoever runs your server';

function Trial(): ReactElement | null {
  const { trialEndsAt } = useStanding();
  const days = useTrialDaysLeft();
  if (!trialEndsAt) return null;
  return days ? (
    <Notice title={trialLine(days)}>
      {`From ${formatInstant(trialEndsAt)} you can read and export your records, but need a plan to change them.`}
    </Notice>
  ) : (
    <Notice tone="warning" title="Your trial has ended">
      {`You can still read everything and export PDFs, ZIPs and CSVs. Work that was waiting to be sent is taken for ${GRACE_DAYS} days.`}
    </Notice>
  );
}

function PlanCard({ plan, server }: { plan: Plan; server: ServerInfo | undefined }): ReactElement {
  const standing = useStanding();
  const { name, suits } = PLANS[plan];
  const current = plan === standing.plan;
  const onTrial = standing.trialEndsAt !== null;
  const offered = standing.role === 'master' && server?.billing === 'local' && (!current || onTrial);
  const includes = isTeamPlan(plan) ? 'Master approval and team messages.' : 'Issue certificates directly.';
  return (
    <Card gap="sm" style={current && { borderColor: colours.accent }}>
      <Row spread>
        <Text variant="heading">{name}</Text>
        {current && <Badge label={onTrial ? 'Your trial' : 'Your plan'} tone={onTrial ? 'warning' : 'success'} />}
      </Row>
      <Text variant="muted">{`${suits}. ${includes}`}</Text>
      {plan === 'business' && server && <Facts facts={[['Support', contactOf(server)]]} />}
      {offered && (
        <Button variant={current ? 'accent' : 'outline'} label={`Choose ${name}`} onPress={() => choosePlan(plan)} />
      )}
    </Card>
  );
}

function HowToChange({ server }: { server: ServerInfo }): ReactElement {
  if (useStanding().role !== 'master') return <Notice tone="neutral">A master can change the plan.</Notice>;
  if (server.billing === 'local') {
    return <Notice tone="neutral">This server takes no payments. Choosing a plan costs nothing.</Notice>;
  }
  return (
    <Card gap="xs">
      <Text variant="strong" selectable>{`To choose a plan, contact ${contactOf(server)}.`}</Text>
      <Text variant="muted" selectable>{`Quote your company ID: ${getClient().companyId}`}</Text>
    </Card>
  );
}

export default function PlanScreen(): ReactElement {
  const server = useServerInfo();
  return (
    <Screen title="Plan and trial">
      <Trial />
      {server.data && <HowToChange server={server.data} />}
      {server.error && (
        <Notice tone="warning" action={{ label: 'Try again', onPress: server.reload }}>
          Changing the plan needs a connection to the server.
        </Notice>
      )}
      <Section title="Plans">
        <Text variant="muted">Every plan has unlimited certificates and photos.</Text>
        {PLAN_IDS.map((plan) => (
          <PlanCard key={plan} plan={plan} server={server.data} />
        ))}
      </Section>
      <Button variant="link" label="Restore plan" onPress={restorePlan} />
    </Screen>
  );
}
