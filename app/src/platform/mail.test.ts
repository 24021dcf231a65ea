import { beforeEach, expect, test, vi } from 'vitest';
import { composeMail } from './mail';

const phone = vi.hoisted(() => ({
  Platform: { OS: 'ios' },
  available: true,
  written: new Map(),
  composeAsync: vi.fn(),
  share: vi.fn(),
  shareFile: vi.fn(),
  setStringAsync: vi.fn(),
}));
vi.mock('react-native', () => ({
  Platform: phone.Platform,
  Share: { share: phone.share, dismissedAction: 'dismissedAction' },
}));
vi.mock('expo-clipboard', () => ({ setStringAsync: phone.setStringAsync }));
vi.mock('expo-mail-composer', () => ({
  MailComposerStatus: { SENT: 'sent', CANCELLED: 'cancelled' },
  isAvailableAsync: async () => phone.available,
  composeAsync: phone.composeAsync,
}));
vi.mock('./share', () => ({ shareFile: phone.shareFile }));
vi.mock('./scratch', () => ({
  scratchFile: (name) => ({ uri: `file:///cache/${name}`, write: (bytes) => phone.written.set(name, bytes) }),
}));

const attachments = ['A.pdf', 'B.pdf'].map((name, n) => ({
  name,
  mime: 'application/pdf',
  bytes: new Uint8Array([n]),
}));
const draft = {
  to: ['a@b.example; c@d.example'],
  cc: [''],
  subject: 'One\r\nBcc: x@y.example',
  body: '<b>Hi</b>',
  attachments,
};

beforeEach(() => {
  vi.resetAllMocks();
  phone.available = true;
});

test.each([
  ['ios', 'sent', 'mailSent'],
  ['ios', 'saved', 'openedInMail'],
  ['ios', 'cancelled', 'cancelled'],
  ['android', 'sent', 'openedInMail'],
])('on %s, "%s" from the composer is known as %s', async (os, status, outcome) => {
  phone.Platform.OS = os;
  phone.composeAsync.mockResolvedValue({ status });
  expect(await composeMail(draft)).toBe(outcome);
  expect(phone.composeAsync).toHaveBeenCalledWith({
    recipients: ['a@b.example', 'c@d.example'],
    ccRecipients: [],
    subject: 'One Bcc: x@y.example',
    body: '<b>Hi</b>',
    isHtml: false,
    attachments: ['file:///cache/A.pdf', 'file:///cache/B.pdf'],
  });
  expect(phone.written.get('B.pdf')).toEqual(new Uint8Array([1]));
});

test('with no mail account, each file goes to the share sheet and the address to the clipboard', async () => {
  phone.available = false;
  expect(await composeMail(draft)).toBe('shared');
  expect(phone.shareFile.mock.calls.flat()).toEqual(attachments);
  expect(phone.setStringAsync).toHaveBeenCalledWith('a@b.example, c@d.example');
  expect(phone.composeAsync).not.toHaveBeenCalled();

  phone.share.mockResolvedValue({ action: 'dismissedAction' });
  expect(await composeMail({ ...draft, attachments: [] })).toBe('cancelled');
  expect(phone.share.mock.calls[0][0].message).toBe('<b>Hi</b>');
});
