import { readCounter } from '@hvac/core/team/numbering';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormText } from '../../components/FormText';
import { Card, Section } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { Checkbox } from '../../components/Toggle';
import { useNav } from '../../navigation/useNav';
import { getClient, useStanding } from '../../store/client';
import { confirmRestored, useRestoredCompany, type RestoredCompany } from '../../store/team/confirmCompany';
import { toast } from '../../store/feedback';
import { MastersOnly } from './MastersOnly';
import { ROLE_LABELS, nameOf } from './names';

const TITLE = 'Confirm your company';

function Checks({ members, leavers, lastNumber }: RestoredCompany): ReactElement {
  const nav = useNav();
  const [gone, setGone] = useState(leavers);
  const { control, handleSubmit } = useForm({ defaultValues: { last: String(lastNumber) } });

  const submit = handleSubmit(async ({ last }) => {
    const staying = members.map(({ id }) => id).filter((id) => !gone.includes(id));
    await confirmRestored(staying, readCounter(last) ?? lastNumber);
    toast('Confirmed. Your devices now send back what the server lost.');
    nav.back();
  });

  return (
    <>
      <Text>
        The server went back to an older backup, so it may have forgotten who left and which numbers were used.
      </Text>
      <Section title="Who still belongs">
        <Card gap="sm">
          {members.map((member) => (
            <Checkbox
              key={member.id}
              label={nameOf(member)}
              hint={leavers.includes(member.id) ? 'Removed since that backup' : ROLE_LABELS[member.role]}
              value={!gone.includes(member.id)}
              disabled={member.id === getClient().memberId || leavers.includes(member.id)}
              onChange={(stays) => setGone(stays ? gone.filter((id) => id !== member.id) : [...gone, member.id])}
            />
          ))}
        </Card>
        <Text variant="muted">Anyone unticked is removed. Anyone missing needs a new invite afterwards.</Text>
      </Section>
      <FormText
        control={control}
        name="last"
        label="Last certificate number"
        entry="whole"
        hint="The digits at the end. Raise it if a colleague's device shows a later one."
        rules={{
          validate: (text) => (readCounter(text) ?? -1) >= lastNumber || `Enter ${lastNumber} or a later number.`,
        }}
      />
      <Button variant="accent" label="Confirm and resume" onPress={submit} />
    </>
  );
}

function Restored(): ReactElement {
  return <Loaded live={useRestoredCompany()}>{(company) => <Checks {...company} />}</Loaded>;
}

export default function ConfirmCompanyScreen(): ReactElement {
  const { unconfirmed } = useStanding();
  return (
    <MastersOnly title={TITLE}>
      <Screen title={TITLE}>
        {unconfirmed ? (
          <Restored />
        ) : (
          <EmptyState icon="cloud-done" title="Nothing to confirm" message="Your company is syncing as usual." />
        )}
      </Screen>
    </MastersOnly>
  );
}
