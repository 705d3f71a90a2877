import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export type PhotoSelection = { status: 'denied' } | { status: 'selected'; uris: string[] };

export interface PhotoPicker {
  /** A cancelled picker selects no URI. Some Android pickers ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<PhotoSelection>;
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return { status: 'denied' };

    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return { status: 'selected', uris: assets?.map(({ uri }) => uri) ?? [] };
  },
};
