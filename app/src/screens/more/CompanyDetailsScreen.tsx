import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { saveCompany, useCompany } from '../../store/company';
import { CompanyFields } from './CompanyFields';

export default function CompanyDetailsScreen(): ReactElement {
  return (
    <Loaded live={useCompany()} what="company">
      {(company) => (
        <FormScreen title="Company details" values={company} onSave={saveCompany}>
          <CompanyFields />
          <Text variant="muted">Certificates already submitted keep the details that they were signed with.</Text>
        </FormScreen>
      )}
    </Loaded>
  );
}
