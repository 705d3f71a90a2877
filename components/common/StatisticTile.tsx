import { View } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';

import { AppText } from './AppText';

/** One figure with its label. Lay tiles out with `flex-row flex-wrap gap-3`. */
export function StatisticTile({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      className="min-w-20 flex-1 items-center rounded-2xl border border-border bg-surface px-1 py-3"
    >
      <AppText
        variant="title"
        color="accent"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        className="text-center"
      >
        {value}
      </AppText>
      <AppText
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        className="text-center"
      >
        {label}
      </AppText>
    </View>
  );
}
