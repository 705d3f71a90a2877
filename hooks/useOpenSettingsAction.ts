import { noop } from 'es-toolkit/function/noop';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/context/ServicesContext';

/** Returns the action of a notice about a denied permission. */
export function useOpenSettingsAction() {
  const { t } = useTranslation();
  const { linkOpener } = useServices();

  return {
    label: t('common.openSettings'),
    onPress: () => linkOpener.openSystemSettings().catch(noop),
  };
}
