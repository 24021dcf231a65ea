import { base64urlnopad } from '@scure/base';
import { INVITE_CODE_LENGTH } from '../../protocol/terms';
import { SECRET_CHARACTERS, findCode, inGroups, readSecret, writeSecret, type Parsed } from './codes';
import { deriveKey } from './derive';

/** The server knows the code. The secret opens the company's keys and never reaches it. */
export interface Invite {
  code: string;
  secret: Uint8Array;
}

export function formatInvite({ code, secret }: Invite): string {
  return inGroups(code + writeSecret('invite', secret));
}

/** The invite stands in the fragment, which browsers do not send. */
export function inviteLink(serverUrl: string, invite: Invite): string {
  return `${serverUrl}/join#${formatInvite(invite)}`;
}

export function inviteAppLink(invite: Invite): string {
  return inviteLink('hvaccert:/', invite);
}

/** Takes the typed code, either link, or a whole message that holds one. */
export function parseInvite(text: string): Parsed<Invite> {
  return findCode(text, 'invite code', INVITE_CODE_LENGTH + SECRET_CHARACTERS, (characters) => {
    const secret = readSecret('invite', characters.slice(INVITE_CODE_LENGTH));
    return secret && { code: characters.slice(0, INVITE_CODE_LENGTH), secret };
  });
}

/** Shows the server that the sender holds the secret, and tells it nothing of the key that the secret gives. */
export function inviteProof(secret: Uint8Array): string {
  return base64urlnopad.encode(deriveKey(secret, 'proof'));
}
