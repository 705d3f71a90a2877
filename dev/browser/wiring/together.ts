import type { AppConfig } from '~/services/appConfig';
import { createPartnerClient } from '~/services/partnerClient';

import { browserTextSharer } from '../browserTextSharer';

export function createBrowserTogetherServices(config: AppConfig) {
  return { partnerClient: createPartnerClient(config), textSharer: browserTextSharer };
}
