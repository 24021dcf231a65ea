import { qrText } from '@hvac/core/label/token';
import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Layout';
import { QrCode } from '../../components/QrCode';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/useNav';

export function UnitQr({ unitId, token }: { unitId: Id; token: string }): ReactElement {
  const nav = useNav();
  return (
    <Card gap="sm">
      <QrCode text={qrText(token)} label="This unit's QR code" size={148} />
      <Text variant="muted" centre>
        Scanning this in the app opens the unit's certificates and service history.
      </Text>
      <Button label="Print QR label" icon="print" variant="outline" onPress={() => nav.go('PrintLabel', { unitId })} />
    </Card>
  );
}
