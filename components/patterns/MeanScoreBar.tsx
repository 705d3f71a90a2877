import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { MAX_CHROME_FONT_SCALE, MOOD_COLORS } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { MOOD_SCORES, roundMoodScore } from '~/domain/mood';
import type { SampleSummary } from '~/domain/patternsComparison';

import { formatMeanScore } from './patternFindings';

/** The bar is grey while the sample is too small to compare. */
export function MeanScoreBar({ label, sample }: { label: string; sample: SampleSummary }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { dayCount, meanScore = 0, missingDayCount } = sample;
  const isComparable = missingDayCount === 0;

  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="w-[30%]">
        <AppText variant="secondary" font="medium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {label}
        </AppText>
        <AppText variant="label" color="textMuted">
          {t('patterns.days', { count: dayCount })}
        </AppText>
      </View>
      <View className="h-5 flex-1 overflow-hidden rounded-lg bg-background">
        <View
          className="h-5 rounded-lg"
          style={{
            width: `${(meanScore / MOOD_SCORES.length) * 100}%`,
            backgroundColor: isComparable ? MOOD_COLORS[roundMoodScore(meanScore)] : colors.border,
          }}
        />
      </View>
      <AppText
        font="semibold"
        color={isComparable ? 'accent' : 'textMuted'}
        className="min-w-7 text-right"
      >
        {formatMeanScore(sample)}
      </AppText>
    </View>
  );
}
