import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { EmptyState } from '~/components/common/EmptyState';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { RoutineSlotEditor } from '~/components/planner/RoutineSlotEditor';
import { DAY_PERIODS } from '~/domain/dayPeriod';
import { useIsEmpty } from '~/hooks/useCollection';
import { routineBlockStore } from '~/stores/planner';

export default function RoutinesRoute() {
  const { t } = useTranslation();
  const isEmpty = useIsEmpty(routineBlockStore);

  return (
    <Screen title={t('planner.routines.title')}>
      <UnreadableDataNotice />
      {isEmpty ? (
        <EmptyState
          title={t('planner.routines.empty.title')}
          message={t('planner.routines.empty.message')}
          action={{
            label: t('planner.routines.empty.action'),
            onPress: () => router.navigate('/planner/block'),
          }}
        />
      ) : (
        <>
          <AppText variant="compact" color="textMuted">
            {t('planner.routines.intro')}
          </AppText>
          {DAY_PERIODS.map((slot) => (
            <RoutineSlotEditor key={slot} slot={slot} />
          ))}
        </>
      )}
    </Screen>
  );
}
