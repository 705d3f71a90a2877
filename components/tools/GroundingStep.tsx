import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Checkbox } from '~/components/common/Checkbox';
import { IconBadge } from '~/components/common/IconBadge';
import type { Tone } from '~/constants/theme';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import { toggleItem } from '~/utils/arrays';

export interface GroundingStepProps {
  sense: 'see' | 'touch' | 'hear' | 'smell' | 'taste';
  itemCount: number;
  icon: LucideIcon;
  tone: Tone;
}

export function GroundingStep({ sense, itemCount, icon, tone }: GroundingStepProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);
  const title = t(`grounding.senses.${sense}.title`);
  useAnnouncement(title);

  return (
    <View className="grow items-center justify-center gap-3">
      <IconBadge icon={icon} tone={tone} size={isShortScreen ? 72 : 168} isRound />
      <AppText role="heading" variant="question" className="text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="text-center">
        {t(`grounding.senses.${sense}.message`)}
      </AppText>
      <View className="flex-row gap-1.5 rounded-full border border-border bg-surface px-3 py-2">
        {Array.from({ length: itemCount }, (_, index) => (
          <Checkbox
            key={index}
            label={t('grounding.item', { number: index + 1, total: itemCount })}
            isChecked={checkedIndexes.includes(index)}
            onToggle={() => setCheckedIndexes(toggleItem(checkedIndexes, index))}
          />
        ))}
      </View>
      <AppText variant="secondary" color="textMuted" className="text-center">
        {t('grounding.hint')}
      </AppText>
    </View>
  );
}
