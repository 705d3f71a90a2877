import type { Services } from '~/services/createServices';

import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeLinkOpener } from './fakeLinkOpener';
import { createFakeScreenWakeLock } from './fakeScreenWakeLock';
import { createFakeStorage } from './fakeStorage';
import { createFakeAccountServices } from './wiring/account';
import { createFakeDataServices } from './wiring/data';
import { createFakePlanningServices } from './wiring/planning';
import { createFakeReflectionServices } from './wiring/reflection';
import { createFakeTogetherServices } from './wiring/together';

/** Returns an in-memory fake of every service, for screen tests and the browser preview. */
export function createFakeServices() {
  return {
    storage: createFakeStorage(),
    dateTimePicker: createFakeDateTimePicker(),
    linkOpener: createFakeLinkOpener(),
    screenWakeLock: createFakeScreenWakeLock(),
    ...createFakePlanningServices(),
    ...createFakeReflectionServices(),
    ...createFakeAccountServices(),
    ...createFakeTogetherServices(),
    ...createFakeDataServices(),
  } satisfies Services;
}
