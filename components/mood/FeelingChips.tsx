import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Chip } from '~/components/common/Chip';
import { toggleItem } from '~/utils/arrays';

import { formatFeeling } from './moodLabels';

export interface FeelingSelection {
  selectedFeelings: string[];
  onChange(selectedFeelings: string[]): void;
}

interface FeelingChipsProps extends FeelingSelection, PropsWithChildren {
  feelings: readonly string[];
}

export function FeelingChips({
  feelings,
  selectedFeelings,
  onChange,
  children,
}: FeelingChipsProps) {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {feelings.map((feeling) => (
        <Chip
          key={feeling}
          role="checkbox"
          label={formatFeeling(feeling)}
          isSelected={selectedFeelings.includes(feeling)}
          onPress={() => onChange(toggleItem(selectedFeelings, feeling))}
        />
      ))}
      {children}
    </View>
  );
}
