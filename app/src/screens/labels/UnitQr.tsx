import { qrText } from '@hvac/core/labels/token';
import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Card } from '../../components/Layout';
import { QrCode } from '../../components/QrCode';
import { Text } from '../../components/Text';
import { PrintLabelButton } from './PrintLabelButton';

export function UnitQr({ unitId, token }: { unitId: Id; token: string }): ReactElement {
  return (
    <Card gap="sm">
      <QrCode text={qrText(token)} label="This unit's QR code" size={148} />
      <Text variant="muted" centre>
        Scanning this in the app opens the unit's certificates and service history.
      </Text>
      <PrintLabelButton unitId={unitId} />
    </Card>
  );
}
