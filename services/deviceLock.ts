import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import type { PlatformOSType } from 'react-native';

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

/** `noPasscode` means that the phone has no screen lock, so nobody can be authenticated. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

export interface DeviceLock {
  /** Asks for biometrics, with the phone's passcode as the fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  hideAppSwitcherPreview(): Promise<void>;
  showAppSwitcherPreview(): Promise<void>;
}

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) return 'authenticated';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export function createDeviceLock(platform: PlatformOSType): DeviceLock {
  if (platform === 'ios') {
    return {
      authenticate,
      hideAppSwitcherPreview: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
      showAppSwitcherPreview: () => disableAppSwitcherProtectionAsync(),
    };
  }
  // On Android the library offers only FLAG_SECURE, which also blocks screenshots.
  return {
    authenticate,
    hideAppSwitcherPreview: () => preventScreenCaptureAsync(),
    showAppSwitcherPreview: () => allowScreenCaptureAsync(),
  };
}
