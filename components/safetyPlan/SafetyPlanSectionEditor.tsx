import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Chip } from '~/components/common/Chip';
import { GroupLabel } from '~/components/common/GroupLabel';
import { IconBadge } from '~/components/common/IconBadge';
import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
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
      <View className="mt-1 flex-row items-center gap-3">
        <AppText role="heading" variant="heading" className="flex-1">
          {content.question}
        </AppText>
        <IconBadge {...SECTION_BADGES[section]} size={56} isRound />
      </View>
      <AppText color="textMuted">{content.guidance}</AppText>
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
      {unusedIdeas.length > 0 && <GroupLabel title={t('safetyPlan.ideasTitle')} />}
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {unusedIdeas.map((text) => (
          <Chip
            key={text}
            role="button"
            label={text}
            onPress={() => form.submitForm(() => form.updateFields({ text }))}
          />
        ))}
      </View>
    </>
  );
}
