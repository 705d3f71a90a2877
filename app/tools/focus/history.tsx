import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/common/EmptyState';
import { LoadingState } from '~/components/common/LoadingState';
import { RecordList } from '~/components/common/RecordList';
import { Screen } from '~/components/common/Screen';
import { StatisticTile } from '~/components/common/StatisticTile';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { FocusSessionCard } from '~/components/timers/FocusSessionCard';
import { sumFocusMinutes, sumWeekFocusMinutes } from '~/domain/focusSessions';
import { useIsLoaded, useRecords } from '~/hooks/useCollection';
import { useToday } from '~/hooks/useToday';
import { focusSessionStore } from '~/stores/focusSessions';
import { getFirstWeekday } from '~/utils/deviceLocale';
import { navigateBack } from '~/utils/navigation';

export default function FocusHistoryRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const sessions = useRecords(focusSessionStore);
  const isLoaded = useIsLoaded(focusSessionStore);

  const header = (
    <View className="gap-3">
      <UnreadableDataNotice />
      {isLoaded && sessions.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          <StatisticTile
            label={t('timers.history.today')}
            value={String(sumFocusMinutes(sessions, today, today))}
          />
          <StatisticTile
            label={t('timers.history.week')}
            value={String(sumWeekFocusMinutes(sessions, today, getFirstWeekday()))}
          />
        </View>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      expression="resting"
      title={t('timers.history.emptyTitle')}
      message={t('timers.history.emptyMessage')}
      action={{ label: t('timers.history.emptyAction'), onPress: navigateBack }}
    />
  );

  return (
    <Screen title={t('timers.history.title')} layout="fixed">
      <RecordList
        // No row takes focus, so a hardware keyboard scrolls the list itself.
        tabIndex={0}
        data={[...sessions].reverse()}
        renderItem={({ item }) => (
          <View className="pt-3">
            <FocusSessionCard session={item} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={isLoaded ? emptyState : <LoadingState />}
      />
    </Screen>
  );
}
