import type { AppConfig } from '~/services/appConfig';
import { createServerClients } from '~/services/createServerClients';
import type { Services } from '~/services/createServices';
import { loadAuthSdk } from '~/services/firebase';
import { createLinkOpener } from '~/services/linkOpener';
import { createNetworkMonitor } from '~/services/networkMonitor';
import { createPasskeyAuthenticator } from '~/services/passkeyAuthenticator';
import type { KeyValueStorage } from '~/utils/keyValueStorage';

import { createFakeServices } from '../fakes/createFakeServices';
import { browserBellPlayer } from './browserBellPlayer';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFilePicker, createBrowserFileSharer } from './browserFiles';
import { browserPhotoPicker, createBrowserPhotoStore } from './browserPhotos';
import { browserTextSharer } from './browserTextSharer';

/** Returns the real services that run in a browser, and fakes for the others. */
export function createBrowserServices(config: AppConfig, storage: KeyValueStorage): Services {
  return {
    ...createFakeServices(),
    ...createServerClients(config, () => loadAuthSdk().browserLocalPersistence),
    bellPlayer: browserBellPlayer,
    dateTimePicker: { presentation: 'inline', InlinePicker: BrowserDateTimePicker },
    filePicker: browserFilePicker,
    fileSharer: createBrowserFileSharer(),
    linkOpener: createLinkOpener('web'),
    networkMonitor: createNetworkMonitor(),
    passkeyAuthenticator: createPasskeyAuthenticator(config),
    photoPicker: browserPhotoPicker,
    photoStore: createBrowserPhotoStore(),
    storage,
    textSharer: browserTextSharer,
  };
}
