import type { AppConfig } from '~/services/appConfig';

export function createBrowserReflectionServices(_config: AppConfig) {
  return {};
}
