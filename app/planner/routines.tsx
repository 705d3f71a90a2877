import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { RoutineSlotEditor } from '~/components/planner/RoutineSlotEditor';
import { SLOT_BADGES } from '~/components/planner/slotBadges';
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
        <PageState
          badges={[SLOT_BADGES.morning, SLOT_BADGES.afternoon, SLOT_BADGES.evening]}
          title={t('planner.routines.empty.title')}
          message={t('planner.routines.empty.message')}
          action={{
            label: t('planner.routines.empty.action'),
            onPress: () => router.navigate('/planner/block'),
          }}
        />
      ) : (
        <>
          <AppText color="textMuted">{t('planner.routines.intro')}</AppText>
          {DAY_PERIODS.map((slot) => (
            <RoutineSlotEditor key={slot} slot={slot} />
          ))}
        </>
      )}
    </Screen>
  );
}
