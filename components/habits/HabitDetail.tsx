import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { DeleteButton } from '~/components/common/DeleteButton';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { PlanHeaderCard } from '~/components/planner/PlanHeaderCard';
import { RemindersOffNotice } from '~/components/reminders/RemindersOffNotice';
import type { Habit } from '~/domain/habits';
import {
  archiveHabit,
  getHabitGroup,
  isHabitActive,
  pauseHabit,
  resumeHabit,
} from '~/domain/habitSchedule';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useHabitProgress } from '~/hooks/useHabitProgress';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { useToday } from '~/hooks/useToday';
import { deleteHabit, habitStore } from '~/stores/habits';
import { formatTime } from '~/utils/dateFormats';
import { navigateBack } from '~/utils/navigation';
import { joinDetails } from '~/utils/text';

import { HabitCalendar } from './HabitCalendar';
import { HabitEncouragement } from './HabitEncouragement';
import { formatSchedule } from './habitLabels';
import { HabitReward } from './HabitReward';
import { HabitTiles } from './HabitTiles';

export function HabitDetail({ habit }: { habit: Habit }) {
  const { t } = useTranslation();
  const navigateWhenFocused = useNavigateWhenFocused();
  const today = useToday();
  const progress = useHabitProgress(habit);
  const isActive = isHabitActive(habit);
  const stateChange = useAsyncAction((applyChange: typeof pauseHabit) =>
    habitStore.update(habit.id, (current) => applyChange(current, today)),
  );

  async function handleDelete() {
    await deleteHabit(habit.id);
    navigateWhenFocused(navigateBack);
  }

  return (
    <Screen
      title={t('habits.detailTitle')}
      footer={
        !isActive && (
          <Button label={t('common.resume')} onPress={() => stateChange.run(resumeHabit)} />
        )
      }
    >
      <UnreadableDataNotice />
      <PlanHeaderCard
        tag={t(`habits.groups.${getHabitGroup(habit)}`)}
        title={habit.title}
        summary={joinDetails(
          formatSchedule(habit.days),
          t(`planner.slots.${habit.routineSlot}`),
          habit.reminderAt && formatTime(habit.reminderAt),
        )}
        editLabel={t('habits.edit')}
        onEdit={() => router.navigate({ pathname: '/habits/edit', params: { id: habit.id } })}
      />
      {!isActive && <InlineNotice icon={Pause} message={t('habits.inactiveMessage')} />}
      {isActive && habit.reminderAt !== undefined && <RemindersOffNotice />}
      <HabitTiles totals={progress.totals} />
      <HabitCalendar habit={habit} progress={progress} />
      <HabitEncouragement habit={habit} totals={progress.totals} />
      <HabitReward habit={habit} totals={progress.totals} />
      {!habit.isArchived && (
        <ListGroup>
          {isActive && (
            <ListRow
              icon={Pause}
              title={t('habits.actions.pause.title')}
              subtitle={t('habits.actions.pause.subtitle')}
              trailingIcon={null}
              onPress={() => stateChange.run(pauseHabit)}
            />
          )}
          <ListRow
            icon={Archive}
            title={t('habits.actions.archive.title')}
            subtitle={t('habits.actions.archive.subtitle')}
            trailingIcon={null}
            onPress={() => stateChange.run(archiveHabit)}
          />
        </ListGroup>
      )}
      <DeleteButton
        label={t('habits.delete.label')}
        dialogTitle={t('habits.delete.title')}
        dialogMessage={t('habits.delete.message')}
        onDelete={handleDelete}
      />
    </Screen>
  );
}
