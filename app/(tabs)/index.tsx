import { useTranslation } from 'react-i18next';

import { ExportReminder } from '~/components/backup/ExportReminder';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { HealthCard } from '~/components/health/HealthCard';
import { PlanLinks } from '~/components/today/PlanLinks';
import { TodayMoodSection } from '~/components/today/TodayMoodSection';
import { TodayPlanSection } from '~/components/today/TodayPlanSection';

export default function TodayRoute() {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.tabs.today')} exit="none">
      <UnreadableDataNotice />
      <TodayMoodSection />
      <TodayPlanSection />
      <HealthCard />
      <PlanLinks />
      <ExportReminder />
    </Screen>
  );
}
