import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Checkbox } from '../../../components/Toggle';
import { markCodeSaved } from '../../../store/account/recoveryCode';
import { RecoveryCodeCard } from '../RecoveryCodeCard';

/** A share sheet does not say whether the file was kept, so its owner is asked. */
export function SaveCodeScreen(): ReactElement {
  const [saved, setSaved] = useState(false);
  return (
    <Screen
      title="Save your recovery code"
      subtitle="The last step"
      footer={
        <>
          <Checkbox label="I have saved it somewhere safe" value={saved} onChange={setSaved} />
          <Button variant="accent" label="Continue" disabled={!saved} onPress={markCodeSaved} />
        </>
      }
    >
      <Text>Your records are encrypted so that the server cannot read them. This code opens them on a new device.</Text>
      <RecoveryCodeCard />
      <Notice tone="warning" title="Nobody can reset it">
        Keep it away from this device: in your own cloud drive, in a password manager or on paper.
      </Notice>
    </Screen>
  );
}
