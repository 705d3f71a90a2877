import type { AppConfig } from '../appConfig';

export function createDataServices(_config: AppConfig) {
  return {};
}
