import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { backupEngine } from '../../../store/account/backups';
import { dropInviteLink } from '../../../store/account/onboarding';
import { sessionEnded } from '../../../store/account/closing';
import { startSession } from '../../../store/account/opening';
import { useSession, type SignedIn, type Stage } from '../../../store/account/session';
import type { Founding } from '../../../sync/backup/revive';
import { FromCopyScreen } from './FromCopyScreen';
import { FromDeviceScreen } from './FromDeviceScreen';
import { JoinScreen } from './JoinScreen';
import { RecoverScreen } from './RecoverScreen';
import { SaveCodeScreen } from './SaveCodeScreen';
import { SetupScreen } from './SetupScreen';
import { SignInScreen } from './SignInScreen';
import { Welcome } from './Welcome';

function WithoutKeys({ stage }: { stage: SignedIn }): ReactElement {
  const link = useSession((session) => session.inviteLink);
  const [joining, setJoining] = useState(false);
  const [fromCopy, setFromCopy] = useState(false);
  const [founding, setFounding] = useState<Founding | null>(null);
  if (link || joining) {
    const back = (): void => {
      dropInviteLink();
      setJoining(false);
    };
    return <JoinScreen key={link} stage={stage} link={link} onBack={back} />;
  }
  if (stage.name === 'needsKeys') return <RecoverScreen stage={stage} onJoin={() => setJoining(true)} />;
  if (fromCopy) return <FromCopyScreen stage={stage} onBack={() => setFromCopy(false)} />;
  if (founding) return <FromDeviceScreen stage={stage} founding={founding} onBack={() => setFounding(null)} />;
  return (
    <SetupScreen
      stage={stage}
      onJoin={() => setJoining(true)}
      onCopy={() => setFromCopy(true)}
      onBringBack={async (account) => setFounding(await (await backupEngine()).readDevice(account))}
    />
  );
}

export default function Entrance({ stage }: { stage: Stage }): ReactElement {
  switch (stage.name) {
    case 'newcomer':
    case 'needsKeys':
      return <WithoutKeys stage={stage} />;
    case 'open':
      return <SaveCodeScreen />;
    case 'locked':
      return (
        <Welcome icon="fingerprint" title="Locked" message="Use your face, fingerprint or passcode to open the app.">
          <Button icon="lock-open" label="Unlock" onPress={startSession} />
        </Welcome>
      );
    case 'otherTab':
      return (
        <Welcome icon="tab" title="Open in another tab" message="Carry on there, or close that tab and try again here.">
          <Button label="Try again" onPress={startSession} />
        </Welcome>
      );
    case 'failed':
      return (
        <Welcome icon="error-outline" title="Couldn't open your account" message={stage.message}>
          <Button label="Try again" onPress={startSession} />
          <Button variant="link" label="Back to sign-in" onPress={sessionEnded} />
        </Welcome>
      );
    default:
      return <SignInScreen />;
  }
}
