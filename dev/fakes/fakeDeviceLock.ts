import type { AuthenticationResult, DeviceLock } from '~/services/deviceLock';

interface FakeDeviceLock extends DeviceLock {
  /** The outcome of every prompt. */
  result: AuthenticationResult;
  isPreviewHidden: boolean;
}

export function createFakeDeviceLock(): FakeDeviceLock {
  const deviceLock: FakeDeviceLock = {
    result: 'authenticated',
    isPreviewHidden: false,
    authenticate: async () => deviceLock.result,
    async hideAppSwitcherPreview() {
      deviceLock.isPreviewHidden = true;
    },
    async showAppSwitcherPreview() {
      deviceLock.isPreviewHidden = false;
    },
  };
  return deviceLock;
}
