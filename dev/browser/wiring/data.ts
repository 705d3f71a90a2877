import type { AppConfig } from '~/services/appConfig';

export function createBrowserDataServices(_config: AppConfig) {
  return {};
}
