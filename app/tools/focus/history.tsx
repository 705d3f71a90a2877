import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupLabel } from '~/components/common/GroupLabel';
import { ListGroupSegment } from '~/components/common/ListGroupSegment';
import { LoadingState } from '~/components/common/LoadingState';
import { PageState } from '~/components/common/PageState';
import { RecordList } from '~/components/common/RecordList';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { FocusSessionRow } from '~/components/timers/FocusSessionRow';
import { FocusSummary } from '~/components/timers/FocusSummary';
import type { FocusSession } from '~/domain/focusSessions';
import { useIsLoaded, useRecords } from '~/hooks/useCollection';
import { useToday } from '~/hooks/useToday';
import { focusSessionStore } from '~/stores/focusSessions';
import { formatMonth } from '~/utils/dateFormats';
import { getMonthKey } from '~/utils/dates';
import { navigateBack } from '~/utils/navigation';

export default function FocusHistoryRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const sessions = useRecords(focusSessionStore);
  const isLoaded = useIsLoaded(focusSessionStore);
  const descendingSessions = [...sessions].reverse();

  function renderSession({ item: session, index }: ListRenderItemInfo<FocusSession>) {
    const monthKey = getMonthKey(session.localDate);
    const isFirstOfMonth = !descendingSessions[index - 1]?.localDate.startsWith(monthKey);
    const isLastOfMonth = !descendingSessions[index + 1]?.localDate.startsWith(monthKey);
    return (
      <>
        {isFirstOfMonth && (
          <View className="py-3">
            <GroupLabel title={formatMonth(session.localDate, today)} />
          </View>
        )}
        <ListGroupSegment isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
          <FocusSessionRow session={session} />
        </ListGroupSegment>
      </>
    );
  }

  const header = (
    <View className="gap-3">
      <UnreadableDataNotice />
      {isLoaded && sessions.length > 0 && <FocusSummary sessions={sessions} />}
    </View>
  );
  const emptyState = (
    <PageState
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
        data={descendingSessions}
        renderItem={renderSession}
        ListHeaderComponent={header}
        emptyPage={isLoaded ? emptyState : <LoadingState />}
      />
    </Screen>
  );
}
