import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '~/components/common/DateTimeRow';
import { ListGroup } from '~/components/common/ListGroup';
import { TextField } from '~/components/common/TextField';
import type { Milestone, GoalUpdater } from '~/domain/goals';
import { isValidTitle, MAX_TITLE_LENGTH } from '~/domain/titles';
import { removeItem, upsertItem } from '~/utils/itemLists';

import { GoalItemSheet } from './GoalItemSheet';

interface MilestoneSheetProps {
  /** A new milestone has an empty title. */
  milestone: Milestone;
  onUpdate: GoalUpdater;
  onClose(): void;
}

export function MilestoneSheet({ milestone, onUpdate, onClose }: MilestoneSheetProps) {
  const { t } = useTranslation();
  const [title, setTitle] = useState(milestone.title);
  const [dueDate, setDueDate] = useState(milestone.dueDate);

  function saveMilestone() {
    const changedMilestone = { ...milestone, title: title.trim(), dueDate };
    return onUpdate((goal) => ({ milestones: upsertItem(goal.milestones, changedMilestone) }));
  }

  function removeMilestone() {
    return onUpdate((goal) => ({ milestones: removeItem(goal.milestones, milestone.id) }));
  }

  return (
    <GoalItemSheet
      name="milestones"
      hasChanges={title !== milestone.title || dueDate !== milestone.dueDate}
      onSave={isValidTitle(title) ? saveMilestone : undefined}
      onRemove={milestone.title ? removeMilestone : undefined}
      onClose={onClose}
    >
      <TextField
        label={t('goals.milestones.titleLabel')}
        placeholder={t('goals.milestones.titlePlaceholder')}
        characterLimit={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
      <ListGroup>
        <DateTimeRow
          mode="date"
          title={t('goals.dueDate')}
          value={dueDate}
          onChange={setDueDate}
          onClear={() => setDueDate(undefined)}
        />
      </ListGroup>
    </GoalItemSheet>
  );
}
