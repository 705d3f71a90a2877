import type { AppConfig } from '~/services/appConfig';

export function createBrowserPlanningServices(_config: AppConfig) {
  return {};
}
