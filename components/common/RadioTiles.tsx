import { chunk } from 'es-toolkit/array/chunk';
import { useWindowDimensions, View } from 'react-native';

import { PAGE_GUTTER } from '~/constants/theme';
import { playSelectionHaptic } from '~/utils/haptics';

import { AppText } from './AppText';
import { IconBadge, type Badge } from './IconBadge';
import { PressableScale } from './PressableScale';

interface RadioTilesProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly (Badge & { value: Value; label: string })[];
  /** The width, with its gap, of a tile that holds the longest word at the default text size. */
  minColumnWidth: number;
  value: Value;
  onChange: NoInfer<(value: Value) => void>;
}

/** A choice of one value, as rows of icon tiles across the page. */
export function RadioTiles<Value extends string>({
  label,
  options,
  minColumnWidth,
  value,
  onChange,
}: RadioTilesProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * PAGE_GUTTER;
  const maxColumnCount = Math.max(1, Math.floor(contentWidth / (minColumnWidth * fontScale)));
  const rowCount = Math.ceil(options.length / maxColumnCount);
  const rows = chunk(options, Math.ceil(options.length / rowCount));

  function renderTile(option: (typeof options)[number]) {
    const isSelected = option.value === value;
    return (
      <PressableScale
        key={option.value}
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        onPress={() => {
          playSelectionHaptic();
          onChange(option.value);
        }}
        className={`flex-1 items-center gap-1.5 rounded-2xl bg-surface ${isSelected ? 'border-2 border-accent py-[11px]' : 'border border-border py-3'}`}
      >
        <IconBadge icon={option.icon} tone={option.tone} isRound />
        <AppText
          variant="label"
          font={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'accent' : 'text'}
          className="text-center"
        >
          {option.label}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {row.map(renderTile)}
        </View>
      ))}
    </View>
  );
}
