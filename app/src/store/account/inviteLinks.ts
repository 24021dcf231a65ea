import { resetAddress, watchLinks } from '../../platform/address';
import { toast } from '../feedback';
import { useSession } from './session';

export function declineInvite(): void {
  const { stage, inviteLink } = useSession.getState();
  if (stage.name !== 'open' || !inviteLink) return;
  useSession.setState({ inviteLink: null });
  resetAddress();
  toast('You already belong to a company. To use that invite, sign out and use another account.', 'info');
}

export function watchInviteLinks(): () => void {
  return watchLinks((url) => {
    if (!/\/join\/?#./.test(url)) return;
    useSession.setState({ inviteLink: url });
    declineInvite();
  });
}
