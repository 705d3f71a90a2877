import type { AppConfig } from '~/services/appConfig';

import { browserBellPlayer } from '../browserBellPlayer';

export function createBrowserReflectionServices(_config: AppConfig) {
  return { bellPlayer: browserBellPlayer };
}
