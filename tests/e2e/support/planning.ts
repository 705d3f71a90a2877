import path from 'node:path';

import { getControl, pressControl } from './app';

const PHOTO_PATH = path.join(__dirname, '../../../assets/images/icon.png');

/** Selects `photoCount` photos for the open goal, and waits for the first. */
export async function addPhotos(page, photoCount) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Add photos');
  await (await fileChooser).setFiles(Array(photoCount).fill(PHOTO_PATH));
  await getControl(page, `Photo 1 of ${Math.min(photoCount, 10)}`).waitFor();
}

/** Changes the permission as the system settings would, and returns the app to the foreground. */
export function setNotificationPermission(page, permission) {
  return page.evaluate((value) => {
    window.cirroServices.pushGateway.permission = value;
    document.dispatchEvent(new Event('visibilitychange'));
  }, permission);
}
