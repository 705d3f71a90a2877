import { Asset } from 'expo-asset';

import type { BellPlayer } from '~/services/bellPlayer';

/** expo-audio leaves a browser's autoplay rejection unhandled. This player returns it. */
export const browserBellPlayer: BellPlayer = {
  playBell: () => new Audio(Asset.fromModule(require('~/assets/sounds/bell.m4a')).uri).play(),
};
