import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '~/components/common/DateTimeRow';
import { EditorScreen } from '~/components/common/EditorScreen';
import { ListGroup } from '~/components/common/ListGroup';
import { PromptCard } from '~/components/common/PromptCard';
import { SuggestionChips } from '~/components/common/SuggestionChips';
import { TextField } from '~/components/common/TextField';
import { DAY_PERIODS, type DayPeriod } from '~/domain/dayPeriod';
import type { RoutineBlock, RoutineBlockDraft } from '~/domain/planner';
import { isValidTitle, MAX_TITLE_LENGTH } from '~/domain/titles';
import { useDraft } from '~/hooks/useDraft';
import { deleteRoutineBlock, saveRoutineBlock } from '~/stores/planner';
import { createId } from '~/utils/ids';

import { SLOT_BADGES } from './slotBadges';
import { SlotField } from './SlotField';

interface RoutineBlockFormProps {
  /** Absent for a new block. */
  block?: RoutineBlock;
  defaultSlot: DayPeriod;
}

export function RoutineBlockForm({ block, defaultSlot }: RoutineBlockFormProps) {
  const { t } = useTranslation();
  const { draft, updateDraft, guard } = useDraft<RoutineBlockDraft>(
    block ?? { id: createId(), slot: defaultSlot, title: '' },
  );
  const suggestions = t(`planner.routines.suggestions.${draft.slot}`, { returnObjects: true });

  return (
    <EditorScreen
      title={t(block ? 'planner.routines.edit' : 'planner.routines.new')}
      saveLabel={t('planner.routines.save')}
      isValid={isValidTitle(draft.title)}
      guard={guard}
      onSave={() => saveRoutineBlock(draft)}
      deletion={
        block && {
          ...t('planner.routines.delete', { returnObjects: true }),
          onDelete: () => deleteRoutineBlock(block.id),
        }
      }
    >
      <PromptCard {...SLOT_BADGES[draft.slot]} title={t(`planner.routines.question.${draft.slot}`)}>
        <TextField
          label={t('planner.routines.titleLabel')}
          placeholder={t('planner.routines.titlePlaceholder')}
          characterLimit={MAX_TITLE_LENGTH}
          value={draft.title}
          onChangeText={(title) => updateDraft({ title })}
        />
      </PromptCard>
      <SlotField
        slots={DAY_PERIODS}
        value={draft.slot}
        onChange={(slot) => updateDraft({ slot })}
      />
      <ListGroup>
        <DateTimeRow
          mode="time"
          title={t('planner.routines.time')}
          value={draft.time}
          onChange={(time) => updateDraft({ time })}
          onClear={() => updateDraft({ time: undefined })}
        />
      </ListGroup>
      {draft.title === '' && (
        <SuggestionChips
          suggestions={Object.values(suggestions)}
          onSelect={(title) => updateDraft({ title })}
        />
      )}
    </EditorScreen>
  );
}
