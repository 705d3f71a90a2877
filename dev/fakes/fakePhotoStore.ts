import { photoNameSchema } from '~/domain/photoNames';
import type { PhotoStore } from '~/services/photoStore';
import type { KeyValueStorage } from '~/utils/keyValueStorage';

import { createFakeStorage } from './fakeStorage';

/** Keeps each photo as base64 in `storage`. By default, the bytes of a photo are its source URI. */
export function createFakePhotoStore(
  storage: KeyValueStorage = createFakeStorage(),
  encodePhoto = async (sourceUri: string) => btoa(sourceUri),
): PhotoStore {
  let importCount = 0;

  const store: PhotoStore = {
    async importPhoto(sourceUri) {
      importCount += 1;
      const name = `photo-${Date.now()}-${importCount}.jpg`;
      await store.writeBase64(name, await encodePhoto(sourceUri));
      return name;
    },
    async findUri(name) {
      const base64 = await store.readBase64(name);
      return base64 && `data:image/jpeg;base64,${base64}`;
    },
    readBase64: async (name) => (await storage.getItem(photoNameSchema.parse(name))) ?? undefined,
    writeBase64: async (name, base64) => storage.setItem(photoNameSchema.parse(name), base64),
    listNames: async () => [...(await storage.getAllKeys())],
    deletePhotos: (names) => storage.multiRemove(names),
    deleteAll: async () => storage.multiRemove(await storage.getAllKeys()),
  };
  return store;
}
