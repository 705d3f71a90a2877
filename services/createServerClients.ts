import type { Persistence } from 'firebase/auth';

import type { AppConfig } from './appConfig';
import { createAuthClient } from './authClient';
import { createChatClient } from './chatClient';
import { createConsentClient } from './consentClient';
import { createFunctionClient } from './functionClient';
import { createPartnerClient } from './partnerClient';

/** Returns the services that share one Firebase session. */
export function createServerClients(config: AppConfig, getPersistence: () => Persistence) {
  const authClient = createAuthClient(config, getPersistence);
  return {
    authClient,
    functionClient: createFunctionClient(config, authClient),
    chatClient: createChatClient(config, authClient),
    consentClient: createConsentClient(config),
    partnerClient: createPartnerClient(config),
  };
}
