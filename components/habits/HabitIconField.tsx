import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupLabel } from '~/components/common/GroupLabel';
import { IconBadge } from '~/components/common/IconBadge';
import { PressableScale } from '~/components/common/PressableScale';
import { HABIT_ICONS, type Habit } from '~/domain/habits';
import { playSelectionHaptic } from '~/utils/haptics';

import { HABIT_BADGES } from './habitBadges';

interface HabitIconFieldProps {
  value: Habit['icon'];
  onChange(icon: Habit['icon']): void;
}

export function HabitIconField({ value, onChange }: HabitIconFieldProps) {
  const { t } = useTranslation();

  function handleSelect(icon: Habit['icon']) {
    playSelectionHaptic();
    onChange(icon);
  }

  return (
    <>
      <GroupLabel title={t('habits.editor.icon')} />
      <View
        role="radiogroup"
        aria-label={t('habits.editor.icon')}
        className="flex-row flex-wrap rounded-2xl border border-border bg-surface p-2"
      >
        {HABIT_ICONS.map((icon) => (
          <PressableScale
            key={icon}
            role="radio"
            aria-label={t(`habits.editor.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => handleSelect(icon)}
            className="w-1/5 items-center py-0.5"
          >
            <View
              className={`rounded-[18px] border-2 p-0.5 ${icon === value ? 'border-accent' : 'border-transparent'}`}
            >
              <IconBadge {...HABIT_BADGES[icon]} />
            </View>
          </PressableScale>
        ))}
      </View>
    </>
  );
}
