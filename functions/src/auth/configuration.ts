import { isConfigured, listSignInMethods, readEnvironment } from '../environment.ts';
import { definePublicOperation } from '../http/operations.ts';

export const getConfiguration = definePublicOperation('getConfiguration', async () => ({
  signInMethods: listSignInMethods(),
  aiProviderName: isConfigured('ai') ? readEnvironment('ai').AI_PROVIDER_NAME : null,
}));
