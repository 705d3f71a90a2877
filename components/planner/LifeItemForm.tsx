import { useTranslation } from 'react-i18next';

import { EditorScreen } from '~/components/common/EditorScreen';
import { GroupLabel } from '~/components/common/GroupLabel';
import { PromptCard } from '~/components/common/PromptCard';
import { RadioTiles } from '~/components/common/RadioTiles';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { TextField } from '~/components/common/TextField';
import {
  LIFE_AREAS,
  LIFE_ITEM_KINDS,
  MAX_LIFE_ITEM_LENGTH,
  type LifeArea,
  type LifeItem,
  type LifeItemDraft,
} from '~/domain/planner';
import { isValidTitle } from '~/domain/titles';
import { useDraft } from '~/hooks/useDraft';
import { lifeItemStore, saveLifeItem } from '~/stores/planner';
import { createId } from '~/utils/ids';

import { LIFE_AREA_BADGES, LIFE_ITEM_ICONS } from './lifeMapBadges';

interface LifeItemFormProps {
  /** Absent for a new item. */
  item?: LifeItem;
  defaultArea: LifeArea;
}

export function LifeItemForm({ item, defaultArea }: LifeItemFormProps) {
  const { t } = useTranslation();
  const { draft, updateDraft, guard } = useDraft<LifeItemDraft>(
    item ?? { id: createId(), kind: 'dream', area: defaultArea, text: '' },
  );
  const question = t(`planner.lifeMap.textLabel.${draft.kind}`);

  return (
    <EditorScreen
      title={t(item ? 'planner.lifeMap.edit' : 'planner.lifeMap.new')}
      saveLabel={t('planner.lifeMap.save')}
      isValid={isValidTitle(draft.text, MAX_LIFE_ITEM_LENGTH)}
      guard={guard}
      onSave={() => saveLifeItem(draft)}
      deletion={
        item && {
          ...t('planner.lifeMap.delete', { returnObjects: true }),
          onDelete: () => lifeItemStore.remove([item.id]),
        }
      }
    >
      <SegmentedControl
        label={t('planner.lifeMap.kind')}
        options={LIFE_ITEM_KINDS.map((value) => ({
          value,
          label: t(`planner.lifeMap.kinds.${value}`),
        }))}
        value={draft.kind}
        onChange={(kind) => updateDraft({ kind })}
      />
      <PromptCard
        icon={LIFE_ITEM_ICONS[draft.kind]}
        tone={LIFE_AREA_BADGES[draft.area].tone}
        title={question}
      >
        <TextField
          multiline
          isLabelHidden
          label={question}
          placeholder={t(`planner.lifeMap.textPlaceholder.${draft.kind}`)}
          characterLimit={MAX_LIFE_ITEM_LENGTH}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
        />
      </PromptCard>
      <GroupLabel title={t('planner.lifeMap.area')} />
      <RadioTiles
        label={t('planner.lifeMap.area')}
        options={LIFE_AREAS.map((value) => ({
          value,
          label: t(`planner.lifeMap.areas.${value}`),
          ...LIFE_AREA_BADGES[value],
        }))}
        minColumnWidth={100}
        value={draft.area}
        onChange={(area) => updateDraft({ area })}
      />
    </EditorScreen>
  );
}
