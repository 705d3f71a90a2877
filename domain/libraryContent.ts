import { once } from 'es-toolkit/function/once';

import type { LibraryItem } from './library';

/**
 * Returns the bundled items. `require` defers evaluation of the JSON until the first call.
 * libraryContent.test.ts validates the files, so they are not parsed again on the device.
 */
export const loadLibraryItems = once((): LibraryItem[] => [
  ...require('~/assets/data/library/originals.json'),
  ...require('~/assets/data/library/books.json'),
  ...require('~/assets/data/library/talks.json'),
  ...require('~/assets/data/library/profiles.json'),
]);

export function findLibraryItem(itemId: string): LibraryItem | undefined {
  return loadLibraryItems().find((item) => item.id === itemId);
}
