import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { Mascot } from '~/components/common/Mascot';
import { RowContent } from '~/components/common/RowContent';
import { formatDueDate } from '~/components/goals/goalLabels';
import { MilestoneRow } from '~/components/goals/MilestoneRow';
import { listDueMilestones, listTodayGoals } from '~/domain/goals';
import { useIsLoaded, useRecords } from '~/hooks/useCollection';
import { useNotificationPermission } from '~/hooks/useNotificationPermission';
import { useToday } from '~/hooks/useToday';
import { goalStore } from '~/stores/goals';
import { formatTime } from '~/utils/dateFormats';
import { joinDetails } from '~/utils/text';

/** Goal reminders and due milestones. With none and an empty timeline, it says the day is free. */
export function TodayGoals({ isTimelineEmpty }: { isTimelineEmpty: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const goals = listTodayGoals(useRecords(goalStore), today);
  const isLoaded = useIsLoaded(goalStore);
  const { areRemindersOff } = useNotificationPermission();

  if (isTimelineEmpty && isLoaded && goals.length === 0) {
    return (
      <ListGroup>
        <RowContent
          leading={<Mascot expression="resting" size={40} />}
          title={t('today.timeline.free.title')}
          subtitle={t('today.timeline.free.subtitle')}
        />
      </ListGroup>
    );
  }
  return goals.map((goal) => (
    <ListGroup key={goal.id}>
      <LinkRow
        icon={Target}
        tone="success"
        title={goal.title}
        subtitle={joinDetails(
          goal.reminderAt && t('goals.reminderAt', { time: formatTime(goal.reminderAt) }),
          goal.reminderAt && areRemindersOff && t('reminders.off'),
          goal.dueDate && formatDueDate(goal.dueDate, today),
        )}
        href={`/goals/${goal.id}`}
      />
      {listDueMilestones(goal, today).map((milestone) => (
        <MilestoneRow
          key={milestone.id}
          milestone={milestone}
          onUpdate={(getChanges) => goalStore.update(goal.id, getChanges)}
          onPress={() => router.navigate(`/goals/${goal.id}`)}
        />
      ))}
    </ListGroup>
  ));
}
