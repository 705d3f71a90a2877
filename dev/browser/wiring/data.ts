import type { AppConfig } from '~/services/appConfig';

import { browserFilePicker, createBrowserFileSharer } from '../browserFiles';

export function createBrowserDataServices(_config: AppConfig) {
  return { filePicker: browserFilePicker, fileSharer: createBrowserFileSharer() };
}
