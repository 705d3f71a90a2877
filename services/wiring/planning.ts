import { Platform } from 'react-native';

import type { AppConfig } from '../appConfig';
import { healthConnectSource } from '../healthConnectSource';
import { createHealthKitSource } from '../healthKitSource';
import { photoPicker } from '../photoPicker';
import { photoStore } from '../photoStore';
import { createPushGateway } from '../pushGateway';

export function createPlanningServices(_config: AppConfig) {
  return {
    pushGateway: createPushGateway(Platform.OS),
    photoPicker,
    photoStore,
    healthSource:
      Platform.OS === 'ios'
        ? createHealthKitSource(parseInt(Platform.Version, 10))
        : healthConnectSource,
  };
}
