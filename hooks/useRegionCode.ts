import { findCrisisRegion, UNLISTED_REGION_CODE } from '~/domain/crisisLines';
import { profileStore } from '~/stores/profile';
import { getDeviceRegion } from '~/utils/deviceLocale';

import { useSingleton } from './useCollection';

/** Returns the chosen region, else the device's. A region without crisis lines is unlisted. */
export function useRegionCode(): string {
  const regionCode = useSingleton(profileStore).region ?? getDeviceRegion();
  return regionCode && findCrisisRegion(regionCode) ? regionCode : UNLISTED_REGION_CODE;
}
