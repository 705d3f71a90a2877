import { useCallback, useEffect, useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import { loadAllStores, openStores } from '~/stores/hydration';
import { UnsupportedFormatError } from '~/stores/persistence/database';

type StorageStatus = 'loading' | 'ready' | 'readFailed' | 'unsupportedFormat';

/** Opens the stores once, then loads older partitions after the first screen has rendered. */
export function useStorageStatus() {
  const { storage } = useServices();
  const [status, setStatus] = useState<StorageStatus>('loading');

  const openStorage = useCallback(() => {
    openStores(storage).then(
      () => setStatus('ready'),
      (error: unknown) =>
        setStatus(error instanceof UnsupportedFormatError ? 'unsupportedFormat' : 'readFailed'),
    );
  }, [storage]);

  useEffect(openStorage, [openStorage]);

  useEffect(() => {
    if (status === 'ready') void loadAllStores();
  }, [status]);

  return { status, openStorage };
}
