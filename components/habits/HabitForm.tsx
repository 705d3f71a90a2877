import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '~/components/common/EditorScreen';
import { GroupLabel } from '~/components/common/GroupLabel';
import { ListGroup } from '~/components/common/ListGroup';
import { PromptCard } from '~/components/common/PromptCard';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { TextField } from '~/components/common/TextField';
import { SlotField } from '~/components/planner/SlotField';
import { TruncatedSourceNotice } from '~/components/planner/TruncatedSourceNotice';
import { RemindersOffNotice } from '~/components/reminders/RemindersOffNotice';
import { ReminderTimeRow } from '~/components/reminders/ReminderTimeRow';
import { buildHabit, isValidHabitDraft, type HabitDraft } from '~/domain/habitDraft';
import { createDefaultHabit, HABIT_DIRECTIONS, ROUTINE_SLOTS, type Habit } from '~/domain/habits';
import { MAX_TITLE_LENGTH } from '~/domain/titles';
import { useDraft } from '~/hooks/useDraft';
import type { PlanSource } from '~/hooks/usePlanSource';
import { useToday } from '~/hooks/useToday';
import { habitLogStore, habitStore } from '~/stores/habits';
import { listHabitPartnerships, setHabitPartnerships } from '~/stores/partnerSharing';
import { createId } from '~/utils/ids';

import { HABIT_BADGES } from './habitBadges';
import { HabitIconField } from './HabitIconField';
import { HabitRewardFields } from './HabitRewardFields';
import { HabitSharingField, type SharingDraft } from './HabitSharingField';
import { WeekdayField } from './WeekdayField';

interface HabitFormProps {
  /** Absent for a new habit. */
  habit?: Habit;
  source?: PlanSource;
}

function createHabitDraft(source: PlanSource | undefined): HabitDraft {
  return {
    ...createDefaultHabit(createId(), new Date()),
    title: source?.title ?? '',
    sourceId: source?.sourceId,
  };
}

export function HabitForm({ habit, source }: HabitFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { draft, updateDraft, guard } = useDraft<HabitDraft & SharingDraft>({
    ...(habit ?? createHabitDraft(source)),
    partnershipIds: habit ? listHabitPartnerships(habit).map(({ id }) => id) : [],
  });

  async function saveHabit() {
    const { partnershipIds, ...habitDraft } = draft;
    const logs = await habitLogStore.loadRecords();
    await habitStore.save(buildHabit(habitDraft, habit, logs, today));
    await setHabitPartnerships(draft.id, partnershipIds);
  }

  return (
    <EditorScreen
      title={t(habit ? 'habits.edit' : 'habits.new')}
      saveLabel={t('habits.editor.save')}
      isValid={isValidHabitDraft(draft)}
      guard={guard}
      onSave={saveHabit}
      // The screen of a source does not list habits, so the new habit is shown instead.
      onSaved={source && (() => router.replace(`/habits/${draft.id}`))}
    >
      {/* The direction of a stored habit is fixed, because a change would reinterpret its past. */}
      {!habit && (
        <SegmentedControl
          label={t('habits.editor.direction')}
          options={HABIT_DIRECTIONS.map((value) => ({
            value,
            label: t(`habits.editor.directions.${value}`),
          }))}
          value={draft.direction}
          onChange={(direction) => updateDraft({ direction })}
        />
      )}
      <PromptCard
        {...HABIT_BADGES[draft.icon]}
        title={t(`habits.editor.question.${draft.direction}`)}
      >
        <TextField
          label={t('habits.editor.titleLabel')}
          placeholder={t(`habits.editor.titlePlaceholder.${draft.direction}`)}
          hint={t(`habits.editor.directionHint.${draft.direction}`)}
          characterLimit={MAX_TITLE_LENGTH}
          value={draft.title}
          onChangeText={(title) => updateDraft({ title })}
        />
      </PromptCard>
      <TruncatedSourceNotice source={source} />
      <HabitIconField value={draft.icon} onChange={(icon) => updateDraft({ icon })} />
      <WeekdayField
        days={draft.days}
        hint={habit && t('habits.editor.daysHint')}
        onChange={(days) => updateDraft({ days })}
      />
      <SlotField
        slots={ROUTINE_SLOTS}
        value={draft.routineSlot}
        onChange={(routineSlot) => updateDraft({ routineSlot })}
      />
      <GroupLabel title={t('habits.editor.support')} />
      <ListGroup>
        <ReminderTimeRow
          title={t('reminders.reminder')}
          value={draft.reminderAt}
          onChange={(reminderAt) => updateDraft({ reminderAt })}
        />
        <HabitSharingField draft={draft} onChange={updateDraft} />
      </ListGroup>
      {draft.reminderAt !== undefined && <RemindersOffNotice />}
      <HabitRewardFields draft={draft} onChange={updateDraft} />
    </EditorScreen>
  );
}
