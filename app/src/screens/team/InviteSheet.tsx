import { formatInstant } from '@hvac/core/dates/dates';
import { formatInvite, inviteLink } from '@hvac/core/account/keys/invite';
import type { ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { QrCode } from '../../components/QrCode';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getAccount } from '../../store/account/session';
import type { NewInvite } from '../../sync/account/invites';
import { CodeText, CopyButton } from './CodeCard';

export function InviteSheet({ invite, onClose }: { invite: NewInvite; onClose: () => void }): ReactElement {
  const link = inviteLink(getAccount().serverUrl, invite);
  const message = `Join us on HVAC Certificates. Open this link, or paste it into the app after signing in:\n${link}`;
  return (
    <Sheet
      title={invite.replaces ? 'New invite for this member' : `Invite for one ${invite.role}`}
      onClose={onClose}
      footer={
        <Row>
          {Platform.OS === 'web' ? (
            <CopyButton grow label="Copy link" text={link} />
          ) : (
            <Button grow variant="outline" icon="share" label="Send link" onPress={() => Share.share({ message })} />
          )}
          <Button grow label="Done" onPress={onClose} />
        </Row>
      }
    >
      <Text variant="muted">They sign in, choose Join with an invite, and scan or type this.</Text>
      <QrCode text={link} label="The invite as a QR code" size={176} />
      <CodeText code={formatInvite(invite)} testID="invite-code" />
      <Text variant="muted">
        {`It carries your company's key, so pass it on privately. It works once, until ${formatInstant(invite.expiresAt)}, and is not shown again.`}
      </Text>
    </Sheet>
  );
}
