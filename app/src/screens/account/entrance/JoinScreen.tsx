import { parseInvite } from '@hvac/core/account/keys/invite';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { findInvite, join } from '../../../store/account/onboarding';
import type { SignedIn } from '../../../store/account/session';
import type { Invitation } from '../../../sync/account/enrol';
import { ProfileFields, type ProfileValues } from '../../team/ProfileFields';
import { CodeEntry } from './CodeEntry';
import { trimmed } from '../../../components/formValues';
import { useWayBack } from './useWayBack';

interface Props {
  stage: SignedIn;
  link: string | null;
  onBack: () => void;
}

interface Accepting extends Props {
  invitation: Invitation;
  onFound: (found: Invitation) => void;
}

function Accept({ stage, invitation, onBack, onFound }: Accepting): ReactElement {
  const { member, companyName, details } = invitation;
  const { displayName = stage.personName, fgasOperativeNo = '', category = null } = member ?? {};
  const form = useForm<ProfileValues>({ defaultValues: { displayName, fgasOperativeNo, category } });
  const back = useWayBack(form.formState.isDirty, onBack);
  const asNewcomer = (): Promise<void> =>
    findInvite(stage.login, invitation.invite, { asNewcomer: true }).then(onFound);
  const submit = form.handleSubmit((profile) => join(stage.login, invitation, trimmed(profile)));
  return (
    <Screen
      title="Join your team"
      subtitle={details.role === 'master' ? 'As a master' : 'As an engineer'}
      onBack={back}
      footer={<Button variant="accent" label="Join company" onPress={submit} />}
    >
      <Text variant="title">{companyName ?? 'Your company'}</Text>
      {invitation.rejoins && (
        <Notice
          title={`You rejoin as ${displayName || 'before'}`}
          action={{ label: 'That is not me', onPress: asNewcomer }}
        >
          This device then sends the work that it holds.
        </Notice>
      )}
      <Text>These details print on the certificates that you sign.</Text>
      <Card>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
      </Card>
    </Screen>
  );
}

function Enter({ stage, link, onBack, onFound }: Props & { onFound: (found: Invitation) => void }): ReactElement {
  const back = useWayBack(false, onBack);
  return (
    <Screen title="Join your team" subtitle="With an invite from your master" onBack={back}>
      <CodeEntry
        label="Invite code or link"
        hint="An invite works once, for 72 hours."
        submitLabel="Continue"
        given={link}
        parse={parseInvite}
        onSubmit={(invite) => findInvite(stage.login, invite).then(onFound)}
      />
    </Screen>
  );
}

export function JoinScreen(props: Props): ReactElement {
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  return invitation ? (
    <Accept key={invitation.details.memberId} {...props} invitation={invitation} onFound={setInvitation} />
  ) : (
    <Enter {...props} onFound={setInvitation} />
  );
}
