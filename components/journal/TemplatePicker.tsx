import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Heart from 'lucide-react-native/icons/heart';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/common/Chip';
import { ChipScroller } from '~/components/common/ChipScroller';
import { GroupLabel } from '~/components/common/GroupLabel';
import { JOURNAL_TEMPLATE_IDS, type JournalTemplateId } from '~/domain/journal';

const TEMPLATE_ICONS = { gratitude: Heart, worry: CloudRain, thoughtRecord: Scale };

export function TemplatePicker({ onSelect }: { onSelect(templateId: JournalTemplateId): void }) {
  const { t } = useTranslation();

  return (
    <View className="gap-1 px-5 pb-2">
      <GroupLabel title={t('journal.templatesTitle')} />
      <ChipScroller>
        {JOURNAL_TEMPLATE_IDS.map((templateId) => (
          <Chip
            key={templateId}
            role="button"
            icon={TEMPLATE_ICONS[templateId]}
            label={t(`journal.templates.${templateId}.title`)}
            onPress={() => onSelect(templateId)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}
