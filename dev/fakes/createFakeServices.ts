import type { Services } from '~/services/createServices';

import { createFakeAuthClient } from './fakeAuthClient';
import { createFakeBellPlayer } from './fakeBellPlayer';
import { createFakeChatClient } from './fakeChatClient';
import { createFakeConsentClient } from './fakeConsentClient';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeDeviceLock } from './fakeDeviceLock';
import { createFakeFilePicker } from './fakeFilePicker';
import { createFakeFileSharer } from './fakeFileSharer';
import { createFakeFunctionClient } from './fakeFunctionClient';
import { createFakeHealthSource } from './fakeHealthSource';
import { createFakeIdentityProviders } from './fakeIdentityProviders';
import { createFakeLinkOpener } from './fakeLinkOpener';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakePartnerClient } from './fakePartnerClient';
import { createFakePasskeyAuthenticator } from './fakePasskeyAuthenticator';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoStore } from './fakePhotoStore';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeScreenWakeLock } from './fakeScreenWakeLock';
import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { createFakeStorage } from './fakeStorage';
import { createFakeTextSharer } from './fakeTextSharer';

/** Returns an in-memory fake of every service, for screen tests and the browser preview. */
export function createFakeServices() {
  return {
    authClient: createFakeAuthClient(),
    bellPlayer: createFakeBellPlayer(),
    chatClient: createFakeChatClient(),
    consentClient: createFakeConsentClient(),
    dateTimePicker: createFakeDateTimePicker(),
    deviceLock: createFakeDeviceLock(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    functionClient: createFakeFunctionClient(),
    healthSource: createFakeHealthSource(),
    identityProviders: createFakeIdentityProviders(),
    linkOpener: createFakeLinkOpener(),
    networkMonitor: createFakeNetworkMonitor(),
    partnerClient: createFakePartnerClient(),
    passkeyAuthenticator: createFakePasskeyAuthenticator(),
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    pushGateway: createFakePushGateway(),
    screenWakeLock: createFakeScreenWakeLock(),
    speechRecognizer: createFakeSpeechRecognizer(),
    storage: createFakeStorage(),
    textSharer: createFakeTextSharer(),
  } satisfies Services;
}
