import type { AppConfig } from '../appConfig';

export function createPlanningServices(_config: AppConfig) {
  return {};
}
