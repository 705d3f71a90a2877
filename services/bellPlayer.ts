import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

export interface BellPlayer {
  /** Plays the bell once, over any other app's audio. Rejects if audio is unavailable. */
  playBell(options: { playsInSilentMode: boolean }): Promise<void>;
}

export function createBellPlayer(): BellPlayer {
  let player: AudioPlayer | undefined;

  return {
    async playBell({ playsInSilentMode }) {
      await setAudioModeAsync({ playsInSilentMode, interruptionMode: 'mixWithOthers' });
      // A player stays at the end of its source after playback.
      if (player) await player.seekTo(0);
      else player = createAudioPlayer(require('~/assets/sounds/bell.m4a'));
      player.play();
    },
  };
}
