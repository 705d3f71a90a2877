import type { AppConfig } from '../appConfig';

export function createReflectionServices(_config: AppConfig) {
  return {};
}
