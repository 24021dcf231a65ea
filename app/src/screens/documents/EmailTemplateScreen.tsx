import {
  DEFAULT_BODY,
  DEFAULT_SUBJECT,
  MAX_BODY,
  MAX_SUBJECT,
  PLACEHOLDERS,
  templateProblem,
} from '@hvac/core/documents/email/wording';
import type { Company } from '@hvac/core/team/records';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { FormScreen } from '../../components/FormScreen';
import { FormText } from '../../components/FormText';
import { Card, Section } from '../../components/Layout';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { saveCompany, useCompany } from '../../store/team/company';
import { confirm } from '../../store/feedback';
import { MastersOnly } from '../team/MastersOnly';

type Template = Pick<Company, 'emailSubject' | 'emailBody' | 'copyEmailToOffice'>;

const rules = { validate: (text: unknown): string | true => templateProblem(String(text)) ?? true };

function TemplateFields({ officeAddress }: { officeAddress: string }): ReactElement {
  const { control, setValue } = useFormContext<Template>();
  async function restore(): Promise<void> {
    if (!(await confirm({ title: 'Replace your wording with the standard wording?', label: 'Replace' }))) return;
    setValue('emailSubject', DEFAULT_SUBJECT, { shouldDirty: true, shouldValidate: true });
    setValue('emailBody', DEFAULT_BODY, { shouldDirty: true, shouldValidate: true });
  }
  return (
    <>
      <FormText control={control} name="emailSubject" label="Subject" maxLength={MAX_SUBJECT} rules={rules} />
      <FormText
        control={control}
        name="emailBody"
        label="Message"
        multiline
        maxLength={MAX_BODY}
        style={{ minHeight: 350 }}
        rules={rules}
      />
      <Controller
        control={control}
        name="copyEmailToOffice"
        render={({ field }) => (
          <Toggle
            label="Copy to the office"
            hint={officeAddress || 'Add an email address under Company details first.'}
            disabled={!officeAddress}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Section title="Fields you can use">
        <Card>
          <Facts facts={Object.entries(PLACEHOLDERS).map(([name, meaning]) => [`{${name}}`, meaning])} />
        </Card>
        <Text variant="muted">A line is left out when its fields are all blank.</Text>
      </Section>
      <Button variant="outline" label="Use the standard wording" onPress={restore} />
    </>
  );
}

const TITLE = 'Email template';

export default function EmailTemplateScreen(): ReactElement {
  return (
    <MastersOnly title={TITLE}>
      <LoadedScreen title={TITLE} live={useCompany()} what="company">
        {({ emailSubject, emailBody, copyEmailToOffice, email }) => (
          <FormScreen<Template>
            title={TITLE}
            values={{
              emailSubject: emailSubject || DEFAULT_SUBJECT,
              emailBody: emailBody || DEFAULT_BODY,
              copyEmailToOffice,
            }}
            onSave={saveCompany}
          >
            <TemplateFields officeAddress={email} />
          </FormScreen>
        )}
      </LoadedScreen>
    </MastersOnly>
  );
}
