import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '~/components/common/DateTimeRow';
import { EditorScreen } from '~/components/common/EditorScreen';
import { ListGroup } from '~/components/common/ListGroup';
import { PromptCard } from '~/components/common/PromptCard';
import { SectionHeader } from '~/components/common/SectionHeader';
import { TextField } from '~/components/common/TextField';
import { TruncatedSourceNotice } from '~/components/planner/TruncatedSourceNotice';
import { RemindersOffNotice } from '~/components/reminders/RemindersOffNotice';
import { ReminderTimeRow } from '~/components/reminders/ReminderTimeRow';
import {
  buildGoal,
  createDefaultGoal,
  getGoalChanges,
  isValidGoalDraft,
  MAX_GOAL_FIELD_LENGTH,
  MAX_GOAL_NOTES_LENGTH,
  type Goal,
  type GoalDraft,
  type GoalUpdater,
} from '~/domain/goals';
import { MAX_TITLE_LENGTH } from '~/domain/titles';
import { useDraft } from '~/hooks/useDraft';
import { useGoalPhotos } from '~/hooks/useGoalPhotos';
import type { PlanSource } from '~/hooks/usePlanSource';
import { goalStore } from '~/stores/goals';
import { createId } from '~/utils/ids';
import { navigateBack } from '~/utils/navigation';

import { FrameworkFields } from './FrameworkFields';
import { KeyResultSection } from './KeyResultSection';
import { MilestoneSection } from './MilestoneSection';
import { PhotoSection } from './PhotoSection';

interface GoalFormProps {
  /** Absent for a new goal. */
  goal?: Goal;
  source?: PlanSource;
}

function createGoalDraft(source: PlanSource | undefined): GoalDraft {
  return {
    ...createDefaultGoal(createId(), new Date()),
    title: source?.title ?? '',
    sourceId: source?.sourceId,
  };
}

export function GoalForm({ goal, source }: GoalFormProps) {
  const { t } = useTranslation();
  const { draft, originalDraft, updateDraft, guard } = useDraft<GoalDraft>(
    goal ?? createGoalDraft(source),
  );
  const updateGoal: GoalUpdater = async (getChanges) => updateDraft(getChanges);
  const photos = useGoalPhotos(draft.attachments, updateGoal);

  function saveGoal() {
    if (!goal) return goalStore.save(buildGoal(draft));
    return goalStore.update(goal.id, () => getGoalChanges(draft, originalDraft));
  }

  return (
    <EditorScreen
      title={t(goal ? 'goals.edit' : 'goals.new')}
      saveLabel={t('goals.editor.save')}
      isValid={isValidGoalDraft(draft) && !photos.isAdding}
      guard={guard}
      onSave={saveGoal}
      onSaved={goal ? navigateBack : () => router.replace(`/goals/${draft.id}`)}
    >
      <PromptCard icon={Target} tone="success" title={t('goals.editor.question')}>
        <TextField
          label={t('goals.titleLabel')}
          placeholder={t('goals.editor.titlePlaceholder')}
          characterLimit={MAX_TITLE_LENGTH}
          value={draft.title}
          onChangeText={(title) => updateDraft({ title })}
        />
        <TextField
          multiline
          label={t('goals.why')}
          placeholder={t('goals.editor.whyPlaceholder')}
          characterLimit={MAX_GOAL_FIELD_LENGTH}
          value={draft.why ?? ''}
          onChangeText={(why) => updateDraft({ why })}
        />
      </PromptCard>
      <TruncatedSourceNotice source={source} />
      <FrameworkFields draft={draft} onChange={updateDraft} />
      {draft.framework === 'OKR' && <KeyResultSection goal={draft} onUpdate={updateGoal} />}
      <MilestoneSection goal={draft} onUpdate={updateGoal} />
      <SectionHeader title={t('goals.editor.timing')} />
      <ListGroup>
        <DateTimeRow
          mode="date"
          title={t('goals.dueDate')}
          value={draft.dueDate}
          onChange={(dueDate) => updateDraft({ dueDate })}
          onClear={() => updateDraft({ dueDate: undefined })}
        />
        <ReminderTimeRow
          title={t('reminders.reminder')}
          value={draft.reminderAt}
          onChange={(reminderAt) => updateDraft({ reminderAt })}
        />
      </ListGroup>
      {draft.reminderAt !== undefined && <RemindersOffNotice />}
      <PhotoSection photos={photos} />
      <SectionHeader title={t('goals.notes')} />
      <TextField
        multiline
        isLabelHidden
        label={t('goals.notes')}
        placeholder={t('goals.editor.notesPlaceholder')}
        characterLimit={MAX_GOAL_NOTES_LENGTH}
        value={draft.notes ?? ''}
        onChangeText={(notes) => updateDraft({ notes })}
      />
    </EditorScreen>
  );
}
