import type { AppConfig } from '../appConfig';

export function createAccountServices(_config: AppConfig) {
  return {};
}
