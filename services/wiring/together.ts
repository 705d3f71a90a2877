import type { AppConfig } from '../appConfig';

export function createTogetherServices(_config: AppConfig) {
  return {};
}
