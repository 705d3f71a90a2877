import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_DIMENSION, PHOTO_JPEG_QUALITY } from '~/constants/photos';
import { isPhotoName, photoNameSchema } from '~/domain/photoNames';
import { createId } from '~/utils/ids';

/** JPEG files, addressed by name. A method rejects if a name does not match `photoNameSchema`. */
export interface PhotoStore {
  /** Stores a downscaled copy without metadata, deletes the picker's copy, and returns the name. */
  importPhoto(sourceUri: string): Promise<string>;
  /** Resolves to undefined if the file is missing. */
  findUri(name: string): Promise<string | undefined>;
  /** Resolves to undefined if the file is missing. */
  readBase64(name: string): Promise<string | undefined>;
  writeBase64(name: string, base64: string): Promise<void>;
  listNames(): Promise<string[]>;
  /** Ignores missing files. */
  deletePhotos(names: readonly string[]): Promise<void>;
  deleteAll(): Promise<void>;
}

/** app.json passes the same directory name to plugins/withBackupExclusion. */
function getDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getFile(name: string): File {
  return new File(getDirectory(), photoNameSchema.parse(name));
}

function findFile(name: string): File | undefined {
  const file = getFile(name);
  return file.exists ? file : undefined;
}

/** Returns the URI of a cached JPEG. It is encoded from the pixels, so it has no source EXIF. */
async function downscaleImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > MAX_PHOTO_DIMENSION) {
      const longerSide = image.width > image.height ? 'width' : 'height';
      image = await context.resize({ [longerSide]: MAX_PHOTO_DIMENSION }).renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB until it is released.
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const photoStore: PhotoStore = {
  async importPhoto(sourceUri) {
    const name = `${createId()}.jpg`;
    try {
      const downscaledFile = new File(await downscaleImage(sourceUri));
      getDirectory().create({ idempotent: true });
      await downscaledFile.move(getFile(name));
      return name;
    } finally {
      const sourceFile = new File(sourceUri);
      if (sourceUri.startsWith(Paths.cache.uri) && sourceFile.exists) sourceFile.delete();
    }
  },
  findUri: async (name) => findFile(name)?.uri,
  readBase64: async (name) => findFile(name)?.base64(),
  async writeBase64(name, base64) {
    const file = getFile(name);
    getDirectory().create({ idempotent: true });
    file.write(base64, { encoding: 'base64' });
  },
  async listNames() {
    const directory = getDirectory();
    const entries = directory.exists ? directory.list() : [];
    return entries.map(({ name }) => name).filter(isPhotoName);
  },
  deletePhotos: async (names) => names.forEach((name) => findFile(name)?.delete()),
  // The directory stays, because its backup exclusion is set only at launch.
  deleteAll: async () => photoStore.deletePhotos(await photoStore.listNames()),
};
