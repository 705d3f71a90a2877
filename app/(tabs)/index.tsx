import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { FirstSteps } from '~/components/today/FirstSteps';
import { TodayMoodSection } from '~/components/today/TodayMoodSection';

export default function TodayRoute() {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.tabs.today')} exit="none">
      <UnreadableDataNotice />
      <TodayMoodSection />
      <FirstSteps />
    </Screen>
  );
}
