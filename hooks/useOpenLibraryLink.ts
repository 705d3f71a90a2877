import { useTranslation } from 'react-i18next';

import { useServices } from '~/context/ServicesContext';
import { showToast } from '~/utils/toast';

import { useAsyncAction } from './useAsyncAction';

/** Returns a function that opens `url` in the browser, and shows a toast if that fails. */
export function useOpenLibraryLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { linkOpener } = useServices();

  return useAsyncAction(
    (url: string) => linkOpener.openUrl(url),
    () => showToast(t('library.citations.openFailed'), 'danger'),
  ).run;
}
