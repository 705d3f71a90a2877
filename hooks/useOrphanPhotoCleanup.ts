import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';

import { useServices } from '~/context/ServicesContext';
import type { PhotoStore } from '~/services/photoStore';
import { goalStore, listUnattachedPhotos } from '~/stores/goals';

async function deleteOrphanPhotos(store: PhotoStore): Promise<void> {
  // Listing first leaves out the photos that an editor adds while the goals load.
  const photoNames = await store.listNames();
  await goalStore.loadRecords();
  // An unreadable goal may own any photo.
  if (goalStore.store.getState().unreadableCount > 0) return;
  await store.deletePhotos(listUnattachedPhotos(photoNames));
}

/** On start, deletes the photos that a process left behind when it ended with an editor open. */
export function useOrphanPhotoCleanup(): void {
  const services = useServices();
  useEffect(() => void deleteOrphanPhotos(services.photoStore).catch(noop), [services]);
}
