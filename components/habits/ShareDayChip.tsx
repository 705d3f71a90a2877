import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '~/components/common/Chip';
import type { Habit } from '~/domain/habits';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useIsHabitShared } from '~/hooks/usePartnerships';
import { useToday } from '~/hooks/useToday';
import { hasSharedCompletion, recordSharedCompletion } from '~/stores/partnerSharing';
import { partnershipStore } from '~/stores/partnerships';

/** The only control that makes a reduce habit count. A later lapse does not withdraw the count. */
export function ShareDayChip({ habit, isLapsed }: { habit: Habit; isLapsed: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const isHabitShared = useIsHabitShared(habit);
  const isDayShared = useStore(partnershipStore.store, () => hasSharedCompletion(habit, today));
  const toggle = useAsyncAction(() => recordSharedCompletion(habit, today, !isDayShared));

  if (!isHabitShared || (isLapsed && !isDayShared)) return null;
  const label = t(isDayShared ? 'together.sharing.dayShared' : 'together.sharing.shareDay');
  return (
    <View className="mb-2">
      <Chip
        role="checkbox"
        label={label}
        accessibilityLabel={`${label}, ${habit.title}`}
        isSelected={isDayShared}
        onPress={toggle.run}
      />
    </View>
  );
}
