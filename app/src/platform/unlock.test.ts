import { beforeEach, expect, it, vi } from 'vitest';
import { unlock } from './unlock';

const phone = vi.hoisted(() => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: vi.fn(),
  authenticateAsync: vi.fn(),
}));
vi.mock('expo-local-authentication', () => phone);
beforeEach(() => vi.resetAllMocks());

it.each([1, 2, 3])('asks the owner at security level %i, leaving the passcode as a way in', async (level) => {
  phone.getEnrolledLevelAsync.mockResolvedValue(level);
  phone.authenticateAsync.mockResolvedValue({ success: true });
  expect(await unlock()).toBe(true);
  expect(phone.authenticateAsync).toHaveBeenCalledExactlyOnceWith({ promptMessage: 'Unlock HVAC Certificates' });
});

it.each(['user_cancel', 'lockout', 'authentication_failed'])('stays locked after %s', async (error) => {
  phone.getEnrolledLevelAsync.mockResolvedValue(3);
  phone.authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await unlock()).toBe(false);
});

it('opens on a phone with no screen lock', async () => {
  phone.getEnrolledLevelAsync.mockResolvedValue(0);
  expect(await unlock()).toBe(true);
  expect(phone.authenticateAsync).not.toHaveBeenCalled();
});
