import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { PromptCard } from '~/components/common/PromptCard';
import { SuggestionChips } from '~/components/common/SuggestionChips';
import type { SafetyPlanItem, SafetyPlanSection } from '~/domain/safetyPlan';
import type { SafetyPlanForm } from '~/hooks/useSafetyPlanForm';

import { SafetyPlanItemForm } from './SafetyPlanItemForm';
import { SECTION_BADGES } from './sectionBadges';

interface SafetyPlanSectionEditorProps {
  section: SafetyPlanSection;
  items: SafetyPlanItem[];
  form: SafetyPlanForm;
}

export function SafetyPlanSectionEditor({ section, items, form }: SafetyPlanSectionEditorProps) {
  const { t } = useTranslation();
  const content = t(`safetyPlan.sections.${section}`, { returnObjects: true });
  const ideas = 'ideas' in content ? Object.values(content.ideas) : [];
  const usedTexts = [form.fields, ...items].map(({ text }) => text);
  const unusedIdeas = ideas.filter((idea) => !usedTexts.includes(idea));
  const listedItems = items.filter(({ id }) => id !== form.editedItem?.id);

  return (
    <>
      <PromptCard
        {...SECTION_BADGES[section]}
        title={content.question}
        message={content.guidance}
      />
      {listedItems.length > 0 && (
        <ListGroup>
          {listedItems.map((item) => (
            <ListRow
              key={item.id}
              title={item.text}
              subtitle={item.phoneNumber}
              trailingIcon={Pencil}
              onPress={() => form.submitForm(() => form.loadItem(item))}
            />
          ))}
        </ListGroup>
      )}
      <SafetyPlanItemForm section={section} form={form} />
      <SuggestionChips
        suggestions={unusedIdeas}
        onSelect={(text) => form.submitForm(() => form.updateFields({ text }))}
      />
    </>
  );
}
