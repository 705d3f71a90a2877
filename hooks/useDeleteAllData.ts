import { useServices } from '~/context/ServicesContext';
import { enqueueBulkOperation } from '~/stores/bulkOperations';
import { clearStores } from '~/stores/hydration';

import { useSignOut } from './useSignOut';

/** Returns a function that attempts every step of the deletion, and rejects if any step failed. */
export function useDeleteAllData(): () => Promise<void> {
  const { storage, photoStore, fileSharer, pushGateway } = useServices();
  const signOut = useSignOut();

  async function deleteAllData() {
    const results = await Promise.allSettled([
      signOut(),
      pushGateway.cancelAll(),
      photoStore.deleteAll(),
      fileSharer.clearCache(),
    ]);
    // This is last because signing out writes to the stores.
    await clearStores(storage);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  return () => enqueueBulkOperation(deleteAllData);
}
