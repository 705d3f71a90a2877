import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/common/Screen';

export default function TalkRoute() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.talk')} exit="none" />;
}
