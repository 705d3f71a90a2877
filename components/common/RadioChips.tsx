import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Chip } from './Chip';

interface RadioChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: NoInfer<(value: Value) => void>;
}

/** A choice of one value, as chips that wrap. */
export function RadioChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
