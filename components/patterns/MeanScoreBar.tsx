import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { MOOD_SCORES } from '~/domain/mood';
import type { SampleSummary } from '~/domain/patternsComparison';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';

import { formatMeanScore } from './patternFindings';

interface MeanScoreBarProps {
  label: string;
  sample: SampleSummary;
  isFinding: boolean;
}

/** The bar is grey while the sample is too small to compare. */
export function MeanScoreBar({ label, sample, isFinding }: MeanScoreBarProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { dayCount, meanScore = 0, missingDayCount } = sample;
  const isComparable = missingDayCount === 0;
  const fillClassName = isFinding ? 'bg-primary' : 'bg-primaryContainer';

  return (
    <View accessible className="flex-row items-center gap-3">
      <View className={isTextLarge ? 'w-[45%]' : 'w-1/3'}>
        <AppText variant="secondary" font="medium" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {label}
        </AppText>
        <AppText variant="label" color="textMuted">
          {t('patterns.days', { count: dayCount })}
        </AppText>
      </View>
      <View className="h-5 flex-1 overflow-hidden rounded-lg bg-background">
        <View
          className={`h-5 rounded-lg ${isComparable ? fillClassName : 'bg-border'}`}
          style={{ width: `${(meanScore / MOOD_SCORES.length) * 100}%` }}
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
