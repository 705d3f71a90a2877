import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createBellPlayer } from './bellPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function recordPlayerCalls() {
  const calls = [];
  createAudioPlayer.mockImplementation(() => {
    calls.push('create');
    return {
      play: () => calls.push('play'),
      seekTo: async (seconds) => calls.push(`seek ${seconds}`),
    };
  });
  return calls;
}

it('loads no audio before the first bell', () => {
  const calls = recordPlayerCalls();

  createBellPlayer();

  expect(calls).toEqual([]);
});

it('rewinds the same player for a second bell', async () => {
  const calls = recordPlayerCalls();
  const bellPlayer = createBellPlayer();

  await bellPlayer.playBell({ playsInSilentMode: true });
  await bellPlayer.playBell({ playsInSilentMode: true });

  expect(calls).toEqual(['create', 'play', 'seek 0', 'play']);
});

it('sets an audio mode that does not interrupt other apps', async () => {
  recordPlayerCalls();

  await createBellPlayer().playBell({ playsInSilentMode: false });

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});
