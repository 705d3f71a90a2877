import { createFakeDeviceLock } from '../fakeDeviceLock';
import { createFakeFilePicker } from '../fakeFilePicker';
import { createFakeFileSharer } from '../fakeFileSharer';

export function createFakeDataServices() {
  return {
    deviceLock: createFakeDeviceLock(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
  };
}
