import type { Fate } from '@hvac/core/protocol/account';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useFate, viewDormant } from '../../../store/account/dormant';
import { useSession } from '../../../store/account/session';
import { eraseDormant } from '../../../store/account/signOut';
import type { Dormant } from '../../../sync/account/remembered';
import { askingFirst } from './useWayBack';

type Place = 'signIn' | 'setup' | 'recover';

interface Props {
  place?: Place;
  /** The screen holds typed text. */
  dirty?: boolean;
  onBringBack?: (account: Dormant) => Promise<void>;
}

const HERE = 'Your records are still on this device.';

function wordsFor(fate: Fate | null, { role, unsent }: Dormant, place: Place): [title: string, text: string] {
  const signedIn = place !== 'signIn';
  const changes = unsent === 1 ? '1 change was' : `${unsent} changes were`;
  const left = unsent > 0 ? `${changes} never sent. Open your records to export that work.` : HERE;
  const rejoin = `${signedIn ? 'Join' : 'Sign in and join'} with a new invite, and this device sends what it holds.`;
  switch (fate) {
    case 'removed':
      return ['You were removed from the company', left];
    case 'erased':
      return ['Your account was deleted', left];
    case 'companyDeleted':
      return ['Your company was deleted', left];
    case 'notListed':
      return ['You need a new invite', `The company was brought back without you. ${rejoin}`];
    case 'awaitingRestore':
      return ['The server has lost its database', `${HERE} Sign in again once its operator has restored it.`];
    case 'companyUnknown': {
      const next =
        role === 'engineer'
          ? 'A master can bring the company back from theirs, and then invite you.'
          : `If it cannot be restored, ${signedIn ? '' : 'sign in and '}bring the company back from here.`;
      return ['The server no longer has your company', `This device may hold the only copy. ${next}`];
    }
    case 'member':
      if (place === 'recover')
        return ['Records from before are on this device', 'They open without the code, to read and export.'];
      return signedIn
        ? [
            'This sign-in has no company',
            `The device still holds work from an earlier session. If it is yours, go back and use the same sign-in as before.`,
          ]
        : ['Your session has ended', `${HERE} Sign in again to carry on.`];
    case null:
      return ['Your session has ended', HERE];
  }
}

function Held({ account, place = 'signIn', dirty = false, onBringBack }: Props & { account: Dormant }): ReactElement {
  const fate = useFate(account);
  const [title, text] = wordsFor(fate, account, place);
  const several = useSession((session) => session.dormant.length > 1);
  return (
    <Stack gap="sm">
      <Notice tone="warning" title={several && account.name ? `${account.name}: ${title}` : title}>
        {text}
      </Notice>
      {onBringBack && fate === 'companyUnknown' && account.role !== 'engineer' && (
        <Button label="Bring it back from this device" onPress={askingFirst(dirty, () => onBringBack(account))} />
      )}
      <Button variant="outline" label="Open my records" onPress={askingFirst(dirty, () => viewDormant(account))} />
      <Button variant="link" label="Erase it from this device" onPress={() => eraseDormant(account)} />
    </Stack>
  );
}

/** For each account that this device holds and that is not signed in: what became of it, and the way to its records. */
export function DormantNotice(props: Props): ReactElement[] {
  const dormant = useSession((session) => session.dormant);
  return dormant.map((account) => <Held key={account.serverUrl + account.memberId} account={account} {...props} />);
}
