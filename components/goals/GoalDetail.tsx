import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { ListGroup } from '~/components/common/ListGroup';
import { Screen } from '~/components/common/Screen';
import { SectionHeader } from '~/components/common/SectionHeader';
import { Celebration } from '~/components/planner/Celebration';
import { PlanHeaderCard } from '~/components/planner/PlanHeaderCard';
import { RemindersOffNotice } from '~/components/reminders/RemindersOffNotice';
import { ReminderTimeRow } from '~/components/reminders/ReminderTimeRow';
import type { Goal, GoalUpdater } from '~/domain/goals';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useGoalPhotos } from '~/hooks/useGoalPhotos';
import { useToday } from '~/hooks/useToday';
import { goalStore } from '~/stores/goals';
import type { LocalTime } from '~/utils/dates';

import { GoalActions } from './GoalActions';
import { GoalAnswers } from './GoalAnswers';
import { formatGoalSummary } from './goalLabels';
import { GoalProgressBar } from './GoalProgressBar';
import { KeyResultSection } from './KeyResultSection';
import { MilestoneSection } from './MilestoneSection';
import { PhotoSection } from './PhotoSection';

export function GoalDetail({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const today = useToday();
  const updateGoal: GoalUpdater = (getChanges) => goalStore.update(goal.id, getChanges);
  const photos = useGoalPhotos(goal.attachments, updateGoal);
  const reminderChange = useAsyncAction((reminderAt?: LocalTime) =>
    updateGoal(() => ({ reminderAt })),
  );

  return (
    <Screen title={t('goals.detailTitle')}>
      <PlanHeaderCard
        tag={goal.framework}
        title={goal.title}
        summary={formatGoalSummary(goal, today)}
        editLabel={t('goals.edit')}
        onEdit={() => router.navigate({ pathname: '/goals/edit', params: { id: goal.id } })}
      >
        <GoalProgressBar goal={goal} isOnPrimary />
      </PlanHeaderCard>
      {goal.status === 'done' && (
        <Celebration
          title={t('goals.celebration.title')}
          message={t('goals.celebration.message')}
        />
      )}
      <GoalAnswers goal={goal} />
      {goal.framework === 'OKR' && <KeyResultSection goal={goal} onUpdate={updateGoal} />}
      <MilestoneSection goal={goal} onUpdate={updateGoal} />
      {goal.status === 'active' && (
        <>
          <ListGroup>
            <ReminderTimeRow
              title={t('reminders.reminder')}
              value={goal.reminderAt}
              onChange={reminderChange.run}
            />
          </ListGroup>
          {goal.reminderAt !== undefined && <RemindersOffNotice />}
        </>
      )}
      <PhotoSection photos={photos} />
      {goal.notes ? (
        <>
          <SectionHeader title={t('goals.notes')} />
          <Card>
            <AppText selectable>{goal.notes}</AppText>
          </Card>
        </>
      ) : null}
      <GoalActions goal={goal} />
    </Screen>
  );
}
