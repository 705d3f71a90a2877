import { createStore } from 'idb-keyval';

import { MAX_PHOTO_DIMENSION, PHOTO_JPEG_QUALITY } from '~/constants/photos';
import type { PhotoPicker } from '~/services/photoPicker';
import type { PhotoStore } from '~/services/photoStore';

import { createFakePhotoStore } from '../fakes/fakePhotoStore';
import { selectFiles } from './fileInput';
import { createIndexedDbStorage } from './indexedDbStorage';

async function encodeDownscaledJpeg(objectUrl: string): Promise<string> {
  const image = new Image();
  image.src = objectUrl;
  await image.decode().finally(() => URL.revokeObjectURL(objectUrl));

  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY).replace(/^[^,]*,/, '');
}

export function createBrowserPhotoStore(): PhotoStore {
  const storage = createIndexedDbStorage(createStore('cirro-photos', 'photos'));
  return createFakePhotoStore(storage, encodeDownscaledJpeg);
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const files = await selectFiles({ accept: 'image/*', multiple: maxCount > 1 });
    const uris = files.map((file) => URL.createObjectURL(file));
    return { status: 'selected', uris };
  },
};
