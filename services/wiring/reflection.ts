import type { AppConfig } from '../appConfig';
import { createBellPlayer } from '../bellPlayer';

export function createReflectionServices(_config: AppConfig) {
  return { bellPlayer: createBellPlayer() };
}
