import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';

import { createDeviceLock } from './deviceLock';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it.each([
  [{ success: true }, 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'failed'],
])('maps %j to %s on a phone with a passcode', async (result, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(1);
  authenticateAsync.mockResolvedValue(result);

  expect(await createDeviceLock('ios').authenticate('Unlock')).toBe(expectedResult);
});

it('reports a phone without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);

  expect(await createDeviceLock('ios').authenticate('Unlock')).toBe('noPasscode');
});

it.each([
  ['ios', 'hideAppSwitcherPreview', 'enableAppSwitcherProtectionAsync'],
  ['ios', 'showAppSwitcherPreview', 'disableAppSwitcherProtectionAsync'],
  ['android', 'hideAppSwitcherPreview', 'preventScreenCaptureAsync'],
  ['android', 'showAppSwitcherPreview', 'allowScreenCaptureAsync'],
])('on %s, implements %s with %s', async (platform, methodName, functionName) => {
  await createDeviceLock(platform)[methodName]();

  expect(screenCapture[functionName]).toHaveBeenCalledTimes(1);
});
