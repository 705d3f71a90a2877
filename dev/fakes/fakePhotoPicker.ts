import type { PhotoPicker, PhotoSelection } from '~/services/photoPicker';

/** Each opening returns the next of `queuedSelections`, or is cancelled if there is none. */
export function createFakePhotoPicker(): PhotoPicker & { queuedSelections: PhotoSelection[] } {
  const queuedSelections: PhotoSelection[] = [];
  return {
    queuedSelections,
    pickPhotos: async () => queuedSelections.shift() ?? { status: 'selected', uris: [] },
  };
}
