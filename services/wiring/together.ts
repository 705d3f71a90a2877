import type { AppConfig } from '../appConfig';
import { createPartnerClient } from '../partnerClient';
import { textSharer } from '../textSharer';

export function createTogetherServices(config: AppConfig) {
  return { partnerClient: createPartnerClient(config), textSharer };
}
