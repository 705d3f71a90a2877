import { createFakeAuthClient } from '../fakeAuthClient';
import { createFakeChatClient } from '../fakeChatClient';
import { createFakeConsentClient } from '../fakeConsentClient';
import { createFakeFunctionClient } from '../fakeFunctionClient';
import { createFakeIdentityProviders } from '../fakeIdentityProviders';
import { createFakeNetworkMonitor } from '../fakeNetworkMonitor';
import { createFakePasskeyAuthenticator } from '../fakePasskeyAuthenticator';
import { createFakeSpeechRecognizer } from '../fakeSpeechRecognizer';

export function createFakeAccountServices() {
  return {
    authClient: createFakeAuthClient(),
    functionClient: createFakeFunctionClient(),
    chatClient: createFakeChatClient(),
    consentClient: createFakeConsentClient(),
    networkMonitor: createFakeNetworkMonitor(),
    identityProviders: createFakeIdentityProviders(),
    passkeyAuthenticator: createFakePasskeyAuthenticator(),
    speechRecognizer: createFakeSpeechRecognizer(),
  };
}
