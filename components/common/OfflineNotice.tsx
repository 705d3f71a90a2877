import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '~/hooks/useIsOnline';

import { InlineNotice } from './InlineNotice';

/** The "No connection" banner. It renders nothing while the phone is online. */
export function OfflineNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <InlineNotice tone="warning" icon={WifiOff} title={t('account.offline')} message={message} />
  );
}
