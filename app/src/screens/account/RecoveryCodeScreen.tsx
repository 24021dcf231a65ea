import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Layout';
import { QrCode } from '../../components/QrCode';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { confirm } from '../../store/feedback';
import { mayShowCode, recoveryCode, replaceCode } from '../../store/account/recoveryCode';
import { RecoveryCodeCard } from './RecoveryCodeCard';

async function replace(): Promise<void> {
  const message =
    'The company key changes and open invites are cancelled. Your other devices will need the new code. Backups already made still open only with the old one.';
  if (await confirm({ title: 'Replace your recovery code?', message, label: 'Replace', danger: true })) {
    await replaceCode();
  }
}

export default function RecoveryCodeScreen(): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Screen title="Recovery code">
      <Text>With your sign-in, this code opens your records on a new device. It also opens your saved backups.</Text>
      {shown ? (
        <>
          <RecoveryCodeCard />
          <Section title="Add another device">
            <Card gap="sm">
              <Text variant="muted">Sign in there, then scan this.</Text>
              <QrCode text={recoveryCode()} label="The recovery code as a QR code" size={176} />
            </Card>
          </Section>
        </>
      ) : (
        <Button icon="visibility" label="Show code" onPress={async () => setShown(await mayShowCode())} />
      )}
      <Section title="Lost a phone?">
        <Text variant="muted">
          Replace the code if a device is lost or someone else has seen it. The old code opens nothing written
          afterwards.
        </Text>
        <Button variant="danger" icon="autorenew" label="Replace code" onPress={replace} />
      </Section>
    </Screen>
  );
}
