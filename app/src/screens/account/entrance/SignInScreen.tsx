import { inviteAppLink, parseInvite } from '@hvac/core/account/keys/invite';
import type { ProviderId } from '@hvac/core/protocol/terms';
import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Loading } from '../../../components/States';
import { Text } from '../../../components/Text';
import { signIn } from '../../../store/account/onboarding';
import { useServerInfo } from '../../../store/request';
import { useSession } from '../../../store/account/session';
import { DormantNotice } from './DormantNotice';
import { ProviderButton } from './ProviderButton';
import { Welcome } from './Welcome';

export function SignInScreen(): ReactElement {
  const server = useServerInfo();
  const link = useSession((session) => session.inviteLink);
  const invite = link && parseInvite(link).value;
  const [failure, setFailure] = useState<string | null>(null);
  const providers = server.data?.providers ?? [];

  async function start(provider: ProviderId): Promise<void> {
    setFailure(null);
    await signIn(provider).catch((error: Error) => setFailure(error.message));
  }

  return (
    <Welcome
      icon="ac-unit"
      title={link ? 'Join your team' : 'Welcome'}
      message={
        link
          ? 'You have been invited. Sign in to accept.'
          : 'Commissioning and service certificates, signed on site. No signal needed.'
      }
    >
      <DormantNotice />
      {failure && <Notice tone="danger">{failure}</Notice>}
      {server.error && (
        <>
          <Notice tone="danger">{server.error.message}</Notice>
          <Button label="Try again" onPress={server.reload} />
        </>
      )}
      {!server.data && !server.error && <Loading />}
      {providers.map((provider) => (
        <ProviderButton key={provider} provider={provider} onPress={() => start(provider)} />
      ))}
      {invite && Platform.OS === 'web' && (
        <Button variant="link" label="Open in the phone app" onPress={() => Linking.openURL(inviteAppLink(invite))} />
      )}
      {server.data && (
        <Text variant="muted" centre>
          {providers.includes('local')
            ? 'This server runs on this computer alone, so its local sign-in asks only for a name.'
            : "Your records are encrypted on your device. The server can't read them."}
        </Text>
      )}
    </Welcome>
  );
}
