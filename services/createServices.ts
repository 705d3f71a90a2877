import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '~/utils/keyValueStorage';

import type { AppConfig } from './appConfig';
import { createBellPlayer } from './bellPlayer';
import { createServerClients } from './createServerClients';
import { createDateTimePicker } from './dateTimePicker';
import { createDeviceLock } from './deviceLock';
import { filePicker } from './filePicker';
import { fileSharer } from './fileSharer';
import { loadAuthSdk } from './firebase';
import { healthConnectSource } from './healthConnectSource';
import { createHealthKitSource } from './healthKitSource';
import { createIdentityProviders } from './identityProviders';
import { createLinkOpener } from './linkOpener';
import { createNetworkMonitor } from './networkMonitor';
import { createPasskeyAuthenticator } from './passkeyAuthenticator';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { createPushGateway } from './pushGateway';
import { screenWakeLock } from './screenWakeLock';
import { createSpeechRecognizer } from './speechRecognizer';
import { textSharer } from './textSharer';

export type Services = ReturnType<typeof createServices>;

/** Returns the real implementation of every device and server capability. It performs no I/O. */
export function createServices(config: AppConfig) {
  return {
    ...createServerClients(config, () => loadAuthSdk().getReactNativePersistence(AsyncStorage)),
    bellPlayer: createBellPlayer(),
    dateTimePicker: createDateTimePicker(Platform.OS),
    deviceLock: createDeviceLock(Platform.OS),
    filePicker,
    fileSharer,
    healthSource:
      Platform.OS === 'ios'
        ? createHealthKitSource(parseInt(Platform.Version, 10))
        : healthConnectSource,
    identityProviders: createIdentityProviders(config, Platform.OS),
    linkOpener: createLinkOpener(Platform.OS),
    networkMonitor: createNetworkMonitor(),
    passkeyAuthenticator: createPasskeyAuthenticator(config),
    photoPicker,
    photoStore,
    pushGateway: createPushGateway(Platform.OS),
    screenWakeLock,
    speechRecognizer: createSpeechRecognizer(Platform),
    storage: AsyncStorage as KeyValueStorage,
    textSharer,
  };
}
