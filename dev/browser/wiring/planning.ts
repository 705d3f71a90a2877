import type { AppConfig } from '~/services/appConfig';

import { browserPhotoPicker, createBrowserPhotoStore } from '../browserPhotos';

export function createBrowserPlanningServices(_config: AppConfig) {
  return { photoPicker: browserPhotoPicker, photoStore: createBrowserPhotoStore() };
}
