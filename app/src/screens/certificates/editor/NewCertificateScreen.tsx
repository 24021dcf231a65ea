import { TYPE_LABELS } from '@hvac/core/certificates/state';
import type { CertificateType } from '@hvac/core/certificates/records';
import type { ReactElement } from 'react';
import type { IconName } from '../../../components/Icon';
import { Section } from '../../../components/Layout';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { ReadOnlyNotice } from '../../../components/ReadOnlyNotice';
import { Screen } from '../../../components/Screen';
import { useNav, useParams } from '../../../navigation/useNav';
import { startCertificate } from '../../../store/certificates/commands';
import { useRecord } from '../../../store/live';
import { useReadOnly } from '../../../store/team/readOnly';

const TYPES: readonly { type: CertificateType; icon: IconName; detail: string }[] = [
  {
    type: 'commissioning',
    icon: 'verified',
    detail: 'A new installation: pipework, pressure and vacuum tests, charge and start-up readings',
  },
  { type: 'serviceQuick', icon: 'bolt', detail: 'A routine visit: tasks, air temperatures and a leak check' },
  {
    type: 'serviceFull',
    icon: 'build',
    detail: 'A full service or a repair: deep clean, electrical tests and running data',
  },
];

export default function NewCertificateScreen(): ReactElement {
  const nav = useNav();
  const about = useParams('NewCertificate');
  const unit = useRecord('unit', about?.unitId).data?.body;
  const readOnly = useReadOnly();
  const subtitle = unit && [unit.manufacturer, unit.model, unit.serial].filter(Boolean).join(' ');
  return (
    <Screen title="New certificate" subtitle={subtitle}>
      <ReadOnlyNotice />
      <Section title="What kind of visit is it?">
        {TYPES.map(({ type, ...row }) => (
          <MenuGroup key={type}>
            <MenuRow
              {...row}
              label={TYPE_LABELS[type]}
              disabled={readOnly}
              onPress={async () => nav.replace('Editor', { id: await startCertificate(type, about) })}
            />
          </MenuGroup>
        ))}
      </Section>
    </Screen>
  );
}
