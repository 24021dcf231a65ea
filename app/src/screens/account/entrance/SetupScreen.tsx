import { PREFIX_RULE, readCounter, readPrefix, suggestPrefix } from '@hvac/core/team/numbering';
import { PLANS, PLAN_IDS, TRIAL_DAYS, type Plan } from '@hvac/core/team/plans';
import { MAX_NUMBER, certificateNumber } from '@hvac/core/protocol/terms';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Segmented } from '../../../components/Choice';
import { FormText } from '../../../components/FormText';
import { Card, Section } from '../../../components/Layout';
import { LogoField } from '../../../components/LogoField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { ImageBytes } from '../../../platform/images';
import { setUpCompany, switchAccount } from '../../../store/account/onboarding';
import type { SignedIn } from '../../../store/account/session';
import { setupNotes } from '../../../store/account/setupNotes';
import { useServerInfo } from '../../../store/request';
import type { Dormant } from '../../../sync/account/remembered';
import { CompanyFields, type CompanyValues } from '../../team/CompanyFields';
import { ProfileFields, type ProfileValues } from '../../team/ProfileFields';
import { DormantNotice } from './DormantNotice';
import { SignInId } from './SignInId';
import { trimmed } from '../../../components/formValues';
import { askingFirst, useWayBack } from './useWayBack';

type Values = CompanyValues & ProfileValues & { prefix: string; firstNumber: string; plan: Plan };

const BLANK = { name: '', address: '', phone: '', email: '', fgasCertNo: '', fgasOperativeNo: '', prefix: '' };

function NumberingFields(): ReactElement {
  const { control } = useFormContext<Values>();
  const [name, prefix, first] = useWatch({ control, name: ['name', 'prefix', 'firstNumber'] });
  const suggested = suggestPrefix(name);
  const example = certificateNumber(readPrefix(prefix) ?? suggested, new Date().getFullYear(), readCounter(first) || 1);
  return (
    <>
      <FormText
        control={control}
        name="prefix"
        label="Certificate prefix"
        entry="code"
        placeholder={suggested}
        maxLength={20}
        rules={{ validate: (text) => !text?.trim() || !!readPrefix(text) || PREFIX_RULE }}
      />
      <FormText
        control={control}
        name="firstNumber"
        label="First number"
        entry="whole"
        maxLength={12}
        hint={`Your first certificate will be ${example}. If you have issued some before, start after the last: this can't be changed later.`}
        rules={{
          validate: (text) =>
            !!readCounter(text ?? '') || `Enter a whole number from 1 to ${MAX_NUMBER.toLocaleString('en-GB')}.`,
        }}
      />
    </>
  );
}

interface Props {
  stage: SignedIn;
  onJoin: () => void;
  onCopy: () => void;
  onBringBack: (account: Dormant) => Promise<void>;
}

export function SetupScreen({ stage, onJoin, onCopy, onBringBack }: Props): ReactElement {
  const [notes] = useState(() => setupNotes<Values>(stage.identityId));
  const blank = { ...BLANK, displayName: stage.personName, category: null, firstNumber: '1', plan: 'solo' } as const;
  const form = useForm<Values>({ defaultValues: { ...blank, ...notes.typed } });
  const [logo, setLogo] = useState<ImageBytes | null>(null);
  const plan = useWatch({ control: form.control, name: 'plan' });
  const isDirty = form.formState.isDirty || Object.keys(notes.typed).length > 0;
  useEffect(() => {
    const stop = form.subscribe({ formState: { values: true }, callback: ({ values }) => notes.keep(values) });
    // A reload or a closed app runs no clean-up. Every other way out has submitted or asked first.
    return () => {
      stop();
      notes.forget();
    };
  }, [form, notes]);
  const back = useWayBack(isDirty, () => switchAccount(stage.login));

  const server = useServerInfo().data;

  function submit(values: Values): Promise<void> {
    const { displayName, fgasOperativeNo, category, prefix, firstNumber, plan, ...company } = trimmed(values);
    const numbering = {
      prefix: readPrefix(prefix) ?? suggestPrefix(company.name),
      firstNumber: readCounter(firstNumber) ?? 1,
    };
    const profile = { displayName, fgasOperativeNo, category };
    return setUpCompany(stage.login, { company, profile, plan, ...numbering }, logo);
  }

  if (server?.signUp === false) {
    const contact = server.supportContact ?? 'its operator';
    return (
      <Screen title="Join your team" subtitle="With an invite from your master" onBack={back}>
        <DormantNotice place="setup" />
        <Text>{`This server is not taking new companies. To set one up or bring one back, contact ${contact}.`}</Text>
        <Button variant="accent" label="Join with an invite" onPress={onJoin} />
        <SignInId id={stage.identityId} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Company Setup"
      subtitle="These details print on your certificates"
      onBack={back}
      footer={<Button variant="accent" label="Start free trial" onPress={form.handleSubmit(submit)} />}
    >
      <DormantNotice place="setup" dirty={isDirty} onBringBack={onBringBack} />
      <Notice action={{ label: 'Join with an invite', onPress: askingFirst(isDirty, onJoin) }}>
        Does your company already use this app?
      </Notice>
      <FormProvider {...form}>
        <Section title="Company">
          <Card>
            <CompanyFields />
            <LogoField value={logo} onChange={setLogo} />
          </Card>
        </Section>
        <Section title="You">
          <Card>
            <ProfileFields />
          </Card>
        </Section>
        <Section title="Numbering">
          <Card>
            <NumberingFields />
          </Card>
        </Section>
      </FormProvider>
      <Section title="Free trial">
        <Card>
          <Segmented
            label="Plan"
            options={PLAN_IDS.map((value) => ({ value, label: PLANS[value].name }))}
            value={plan}
            onChange={(chosen) => form.setValue('plan', chosen)}
          />
          <Text variant="muted">{`${PLANS[plan].suits}. Free for ${TRIAL_DAYS} days, with no card. Certificates and photos are unlimited.`}</Text>
        </Card>
      </Section>
      <Button variant="link" label="Start from a saved copy" onPress={askingFirst(isDirty, onCopy)} />
      <SignInId id={stage.identityId} />
    </Screen>
  );
}
