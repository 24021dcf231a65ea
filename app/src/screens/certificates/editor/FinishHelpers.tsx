import { signerId } from '@hvac/core/certificates/people';
import type { ReactElement } from 'react';
import { Facts } from '../../../components/Facts';
import { Card, Section } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useNav } from '../../../navigation/useNav';
import { getClient, useStanding } from '../../../store/client';
import { useCompany } from '../../../store/team/company';
import { useRecord } from '../../../store/live';
import { NextServiceFields } from '../../reminders/NextServiceFields';
import { useDraft, useEditor } from './context';

const NOT_GIVEN = 'Not given';

export function NextService({ error }: { error?: string }): ReactElement {
  const { change } = useEditor();
  return (
    <NextServiceFields
      certificate={useDraft()}
      error={error}
      onChange={(fields) => void change((draft) => ({ ...draft, ...fields }))}
    />
  );
}

/** What will be frozen into the certificate from the company's and the engineer's own records. */
export function IssuedBy(): ReactElement | null {
  const nav = useNav();
  const draft = useDraft();
  const engineerId = signerId(draft);
  const { role } = useStanding();
  const company = useCompany().data;
  const engineer = useRecord('member', engineerId).data?.body;
  if (!company || !engineer) return null;
  const toProfile = { label: 'Open your profile', onPress: () => nav.go('Profile') };
  const toCompany = { label: 'Open company details', onPress: () => nav.go('CompanyDetails') };
  return (
    <Section title="Issued by">
      <Card>
        <Facts
          facts={[
            ['Company', company.name],
            ['F-Gas company certificate', company.fgasCertNo || NOT_GIVEN],
            [draft.corrects ? 'Corrected by' : 'Engineer', engineer.displayName],
            ['F-Gas operative number', engineer.fgasOperativeNo || NOT_GIVEN],
            ['Category', engineer.category ?? NOT_GIVEN],
          ]}
        />
      </Card>
      {!company.fgasCertNo && (
        <Notice tone="warning" action={role === 'master' ? toCompany : undefined}>
          {"F-Gas records must give the company's certificate number."}
        </Notice>
      )}
      {!engineer.fgasOperativeNo && (
        <Notice tone="warning" action={engineerId === getClient().memberId ? toProfile : undefined}>
          {"F-Gas records must give the engineer's certificate number."}
        </Notice>
      )}
    </Section>
  );
}
