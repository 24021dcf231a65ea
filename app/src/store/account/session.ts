import { create } from 'zustand';
import { device } from '../../platform/device';
import type { Login, OpenAccount } from '../../sync/account/open';
import { remember, type Dormant, type Remembered } from '../../sync/account/remembered';

/** Signed in with no company, or with one whose keys are not on this device. */
export interface SignedIn {
  name: 'newcomer' | 'needsKeys';
  login: Login;
  identityId: string;
  personName: string;
}

export type Stage =
  | { name: 'starting' | 'locked' | 'otherTab' | 'signedOut' }
  | { name: 'failed'; message: string }
  | SignedIn
  | { name: 'open'; account: OpenAccount };

interface Session {
  stage: Stage;
  /** The recovery code is new, and its owner has yet to say that it is safe. */
  codeUnsaved: boolean;
  /** An invite link that opened the app. */
  inviteLink: string | null;
  dormant: Dormant[];
}

export const useSession = create<Session>(() => ({
  stage: { name: 'starting' },
  codeUnsaved: false,
  inviteLink: null,
  dormant: [],
}));

export const showStage = (stage: Stage): void => useSession.setState({ stage });

export function getAccount(): OpenAccount {
  const { stage } = useSession.getState();
  if (stage.name !== 'open') throw new Error('Sign in to continue.');
  return stage.account;
}

/** Changes what the next launch will find. */
export async function keepSession(change: (before: Remembered) => Partial<Remembered>): Promise<void> {
  useSession.setState({ dormant: (await remember(device.secrets, change)).dormant });
}
