import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';

import { useServices } from '~/context/ServicesContext';

/** Deletes shared files on the next start: the receiving app may read one after the sheet closes. */
export function useCacheCleanup(): void {
  const { fileSharer } = useServices();
  useEffect(() => void fileSharer.clearCache().catch(noop), [fileSharer]);
}
