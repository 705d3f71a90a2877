import type { AppConfig } from '~/services/appConfig';
import type { Services } from '~/services/createServices';
import { createLinkOpener } from '~/services/linkOpener';
import type { KeyValueStorage } from '~/utils/keyValueStorage';

import { createFakeServices } from '../fakes/createFakeServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserAccountServices } from './wiring/account';
import { createBrowserDataServices } from './wiring/data';
import { createBrowserPlanningServices } from './wiring/planning';
import { createBrowserReflectionServices } from './wiring/reflection';
import { createBrowserTogetherServices } from './wiring/together';

/** Returns the real services that run in a browser, and fakes for the others. */
export function createBrowserServices(config: AppConfig, storage: KeyValueStorage): Services {
  return {
    ...createFakeServices(),
    storage,
    dateTimePicker: { presentation: 'inline', InlinePicker: BrowserDateTimePicker },
    linkOpener: createLinkOpener('web'),
    ...createBrowserPlanningServices(config),
    ...createBrowserReflectionServices(config),
    ...createBrowserAccountServices(config),
    ...createBrowserTogetherServices(config),
    ...createBrowserDataServices(config),
  };
}
