import { formatInstant } from '@hvac/core/dates/dates';
import type { SessionInfo } from '@hvac/core/protocol/account';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/useNav';
import { signOutElsewhere, useSessions } from '../../store/account/account';
import { signOut } from '../../store/account/signOut';

const DEVICES: Record<SessionInfo['device'], { label: string; icon: IconName }> = {
  ios: { label: 'iPhone or iPad', icon: 'phone-iphone' },
  android: { label: 'Android', icon: 'phone-android' },
  web: { label: 'Browser', icon: 'computer' },
};

export default function DevicesScreen(): ReactElement {
  const nav = useNav();
  const sessions = useSessions();
  const end = async (id?: string): Promise<unknown> => (await signOutElsewhere(id)) && sessions.reload();
  return (
    <Screen title="Signed-in devices">
      <Loaded live={sessions}>
        {(all) => (
          <>
            <Text variant="muted">Tap a device to sign it out.</Text>
            <MenuGroup>
              {[...all]
                .sort((a, b) => Number(b.current) - Number(a.current))
                .map(({ id, device, current, createdAt, lastSeenAt }) => (
                  <MenuRow
                    key={id}
                    {...DEVICES[device]}
                    detail={`Signed in ${formatInstant(createdAt)}\n${current ? 'This device' : `Last used ${formatInstant(lastSeenAt)}`}`}
                    onPress={current ? signOut : () => end(id)}
                  />
                ))}
            </MenuGroup>
            {all.length > 1 && (
              <Button variant="danger" icon="logout" label="Sign out other devices" onPress={() => end()} />
            )}
          </>
        )}
      </Loaded>
      <Notice title="Lost a phone?" action={{ label: 'Recovery code', onPress: () => nav.go('RecoveryCode') }}>
        Signing it out stops it syncing, but erases nothing on it. Replace your recovery code too, so that its keys open
        nothing new.
      </Notice>
    </Screen>
  );
}
