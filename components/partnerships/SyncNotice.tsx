import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import { OfflineNotice } from '~/components/common/OfflineNotice';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { PartnershipSync } from '~/hooks/usePartnershipSync';

/** Says that the screen shows the last known state, and why. It renders nothing while live. */
export function SyncNotice({ sync }: { sync: PartnershipSync }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineNotice message={t('together.offline')} />;
  if (sync.errorCode === 'unreachable') {
    return <InlineNotice tone="warning" icon={WifiOff} message={t('together.stale')} />;
  }
  return <RequestErrorNotice errorCode={sync.errorCode} onRetry={sync.retry} />;
}
