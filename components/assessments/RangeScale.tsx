import { useWindowDimensions, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import type { AssessmentResult } from '~/domain/assessments';

import { describeRanges } from './assessmentLabels';

/** With less screen width for each range, its name would break inside a word. */
const MIN_NAMED_RANGE_WIDTH = 88;

export function RangeScale({
  instrument,
  rangeLabel,
}: Pick<AssessmentResult, 'instrument' | 'rangeLabel'>) {
  const { width, fontScale } = useWindowDimensions();
  const ranges = describeRanges(instrument);
  const areNamesVisible = width / ranges.length >= MIN_NAMED_RANGE_WIDTH * fontScale;

  return (
    <View className="mt-3 flex-row gap-1">
      {ranges.map(({ label, name, limits }) => {
        const isCurrent = label === rangeLabel;
        return (
          <View key={label} className="flex-1 gap-1.5">
            <View
              className={`h-2.5 rounded-full ${isCurrent ? 'bg-accent' : 'bg-primaryContainer'}`}
            />
            <AppText
              variant="label"
              font={isCurrent ? 'semibold' : 'regular'}
              color={isCurrent ? 'accent' : 'textMuted'}
              className="text-center"
            >
              {areNamesVisible ? `${name}\n${limits}` : limits}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
