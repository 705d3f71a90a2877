import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnreadableData, loadAllStores, subscribeToStores } from '~/stores/hydration';
import { showToast } from '~/utils/toast';

import { InlineNotice } from './InlineNotice';

/** Renders only while a stored value cannot be read. */
export function UnreadableDataNotice() {
  const { t } = useTranslation();
  const isVisible = useSyncExternalStore(subscribeToStores, hasUnreadableData);

  async function handleRetry() {
    await loadAllStores();
    if (hasUnreadableData()) showToast(t('errors.unreadable.retryFailed'), 'info');
  }

  if (!isVisible) return null;
  return (
    <InlineNotice
      tone="warning"
      icon={TriangleAlert}
      title={t('errors.unreadable.title')}
      message={t('errors.unreadable.message')}
      action={{ label: t('common.retry'), onPress: handleRetry }}
    />
  );
}
