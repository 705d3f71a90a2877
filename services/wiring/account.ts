import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { AppConfig } from '../appConfig';
import { createServerClients } from '../createServerClients';
import { loadAuthSdk } from '../firebase';
import { createIdentityProviders } from '../identityProviders';
import { createNetworkMonitor } from '../networkMonitor';
import { createPasskeyAuthenticator } from '../passkeyAuthenticator';
import { createSpeechRecognizer } from '../speechRecognizer';

export function createAccountServices(config: AppConfig) {
  return {
    ...createServerClients(config, () => loadAuthSdk().getReactNativePersistence(AsyncStorage)),
    networkMonitor: createNetworkMonitor(),
    identityProviders: createIdentityProviders(config, Platform.OS),
    passkeyAuthenticator: createPasskeyAuthenticator(config),
    speechRecognizer: createSpeechRecognizer(Platform),
  };
}
