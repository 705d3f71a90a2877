import { View } from 'react-native';

import { AppText } from './AppText';

const TRACK_HEIGHT = 112;

interface BarChartProps {
  bars: readonly { id: string; label: string; value: number }[];
  /** The value that fills a track. It must be positive. */
  maxValue: number;
}

/** Screen readers skip the chart, so the caller supplies a text summary. */
export function BarChart({ bars, maxValue }: BarChartProps) {
  return (
    <View aria-hidden className="flex-row">
      {bars.map(({ id, label, value }) => (
        <View key={id} className="flex-1 items-center gap-1.5">
          <AppText variant="secondary" font="semibold" color="accent" allowFontScaling={false}>
            {value}
          </AppText>
          <View
            className="w-7 justify-end overflow-hidden rounded-[10px] bg-primaryTint"
            style={{ height: TRACK_HEIGHT }}
          >
            <View
              className="rounded-[10px] bg-accent"
              style={{ height: (TRACK_HEIGHT * value) / maxValue }}
            />
          </View>
          <AppText
            variant="label"
            color="textMuted"
            allowFontScaling={false}
            className="max-w-[84%] text-center"
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
