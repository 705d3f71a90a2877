import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { screenWakeLock } from './screenWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('activates and deactivates keep-awake under one tag', () => {
  screenWakeLock.acquire('timer');
  screenWakeLock.release('timer');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('timer');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('timer');
});
