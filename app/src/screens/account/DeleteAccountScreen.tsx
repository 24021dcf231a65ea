import { isSameName } from '@hvac/core/text/names';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormText } from '../../components/FormText';
import { Card, Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { deleteAccount, deleteCompany } from '../../store/account/account';
import { useStanding } from '../../store/client';
import { useCompany } from '../../store/team/company';
import { useTeam } from '../../store/team/team';
import { Points } from './Points';
import { SaveButton } from './SaveButton';

const LEAVING = [
  'Your sign-in, profile, messages and backups are deleted, and this device is cleared.',
  'The company keeps its certificates, with your name and signature on them, and its customer and stock records.',
];

const CLOSING = [
  "Every certificate, customer, photo, message and backup is deleted from the server, with every member's account.",
  'This device is cleared. Other devices are signed out, and keep what they hold until it is erased there.',
  "This can't be undone.",
];

function Leave({ title }: { title: string }): ReactElement {
  return (
    <Points title={title} icon="info-outline" points={LEAVING}>
      <SaveButton file="exportMyData" />
      <Button variant="danger" icon="person-remove" label="Delete my account" onPress={deleteAccount} />
    </Points>
  );
}

function CloseCompany({ name }: { name: string }): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { typed: '' } });
  return (
    <Points title="Delete the company" icon="warning-amber" points={CLOSING}>
      <FormText
        control={control}
        name="typed"
        label="Company name"
        entry="name"
        autoComplete="off"
        hint={`To confirm, type ${name}`}
        rules={{ validate: (typed) => isSameName(typed, name) || `Type ${name} to confirm.` }}
      />
      <Button variant="danger" icon="delete-forever" label="Delete the company" onPress={handleSubmit(deleteCompany)} />
    </Points>
  );
}

function ForMaster(): ReactElement {
  const members = useTeam().data?.members ?? [];
  const masters = members.filter(({ role }) => role === 'master').length;
  return (
    <>
      {masters > 1 && <Leave title="Leave the company to its other master" />}
      {masters === 1 && (
        <Text>
          You are the only master, so deleting your account deletes the company.
          {members.length > 1 && ' To leave it running, first make a colleague a master under Team and invites.'}
        </Text>
      )}
      <Section title="Before you delete the company">
        <Card gap="sm">
          <Notice tone="warning" title="Keep F-Gas records for five years">
            The law requires it, even if you stop trading. Save your records first, and check that they open.
          </Notice>
          <Text variant="muted">PDFs, photos, documents and spreadsheets, in a ZIP that opens anywhere.</Text>
          <SaveButton file="exportCompany" />
          <Text variant="muted">Or the same records in one encrypted file, which needs your recovery code.</Text>
          <SaveButton file="saveCopy" />
        </Card>
      </Section>
      <Loaded live={useCompany()} what="company">
        {({ name }) => <CloseCompany name={name} />}
      </Loaded>
    </>
  );
}

export default function DeleteAccountScreen(): ReactElement {
  const { role } = useStanding();
  return <Screen title="Delete account">{role === 'master' ? <ForMaster /> : <Leave title="What happens" />}</Screen>;
}
