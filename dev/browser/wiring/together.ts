import type { AppConfig } from '~/services/appConfig';

export function createBrowserTogetherServices(_config: AppConfig) {
  return {};
}
