import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Text } from '../../components/Text';
import { saveCompany, useCompany } from '../../store/team/company';
import { MastersOnly } from './MastersOnly';
import { CompanyFields } from './CompanyFields';

const TITLE = 'Company details';

export default function CompanyDetailsScreen(): ReactElement {
  return (
    <MastersOnly title={TITLE}>
      <LoadedScreen title={TITLE} live={useCompany()} what="company">
        {(company) => (
          <FormScreen title={TITLE} values={company} onSave={saveCompany}>
            <CompanyFields />
            <Text variant="muted">Certificates already submitted keep the details that they were signed with.</Text>
          </FormScreen>
        )}
      </LoadedScreen>
    </MastersOnly>
  );
}
