import { noop } from 'es-toolkit/function/noop';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '~/components/common/InlineNotice';
import { useServices } from '~/context/ServicesContext';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useNotificationPermission } from '~/hooks/useNotificationPermission';

/** Renders only while notifications are not permitted. */
export function RemindersOffNotice() {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { permission, areRemindersOff, requestPermission } = useNotificationPermission();
  // iOS lists no notification setting for an app that has never asked.
  const isRequestable = permission === 'requestable';
  const action = useAsyncAction(
    isRequestable ? requestPermission : linkOpener.openSystemSettings,
    noop,
  );

  if (!areRemindersOff) return null;
  return (
    <InlineNotice
      tone="warning"
      icon={BellOff}
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
      action={{
        label: t(isRequestable ? 'reminders.permission.allow' : 'common.openSettings'),
        onPress: action.run,
      }}
    />
  );
}
