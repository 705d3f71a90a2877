import { Platform } from 'react-native';

import type { AppConfig } from '../appConfig';
import { createDeviceLock } from '../deviceLock';
import { filePicker } from '../filePicker';
import { fileSharer } from '../fileSharer';

export function createDataServices(_config: AppConfig) {
  return { deviceLock: createDeviceLock(Platform.OS), filePicker, fileSharer };
}
