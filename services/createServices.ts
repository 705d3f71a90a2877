import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '~/utils/keyValueStorage';

import type { AppConfig } from './appConfig';
import { createDateTimePicker } from './dateTimePicker';
import { createLinkOpener } from './linkOpener';
import { screenWakeLock } from './screenWakeLock';
import { createAccountServices } from './wiring/account';
import { createDataServices } from './wiring/data';
import { createPlanningServices } from './wiring/planning';
import { createReflectionServices } from './wiring/reflection';
import { createTogetherServices } from './wiring/together';

export type Services = ReturnType<typeof createServices>;

/** Returns the real implementation of every device and server capability. */
export function createServices(config: AppConfig) {
  return {
    storage: AsyncStorage as KeyValueStorage,
    dateTimePicker: createDateTimePicker(Platform.OS),
    linkOpener: createLinkOpener(Platform.OS),
    screenWakeLock,
    ...createPlanningServices(config),
    ...createReflectionServices(config),
    ...createAccountServices(config),
    ...createTogetherServices(config),
    ...createDataServices(config),
  };
}
