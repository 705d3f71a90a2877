import type { AppConfig } from '~/services/appConfig';

export function createBrowserAccountServices(_config: AppConfig) {
  return {};
}
