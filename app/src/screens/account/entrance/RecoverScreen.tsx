import { parseRecoveryCode } from '@hvac/core/account/keys/codes';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { recover, switchAccount } from '../../../store/account/onboarding';
import type { SignedIn } from '../../../store/account/session';
import { CodeEntry } from './CodeEntry';
import { DormantNotice } from './DormantNotice';
import { useWayBack } from './useWayBack';

export function RecoverScreen({ stage, onJoin }: { stage: SignedIn; onJoin: () => void }): ReactElement {
  const back = useWayBack(false, () => switchAccount(stage.login));
  return (
    <Screen title="Unlock your records" subtitle="Once on each device" onBack={back}>
      <Text>Your records are encrypted, and this device does not have their key yet.</Text>
      <CodeEntry
        label="Recovery code"
        hint="It is in the file that you saved, and under More, Recovery code on your other device."
        submitLabel="Unlock records"
        parse={parseRecoveryCode}
        onSubmit={(code) => recover(stage.login, code)}
      />
      <Notice
        tone="neutral"
        title="Lost the code and your phone?"
        action={{ label: 'Join with an invite', onPress: onJoin }}
      >
        A master in your company can re-invite you. With no other master, nobody can open the records.
      </Notice>
      <DormantNotice place="recover" />
    </Screen>
  );
}
