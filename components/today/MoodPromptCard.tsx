import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { Mascot } from '~/components/common/Mascot';
import { PressableScale } from '~/components/common/PressableScale';
import { describeMoodScore } from '~/components/mood/moodLabels';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { MOOD_SCORES, type MoodScore } from '~/domain/mood';
import { useDayPeriod, useToday } from '~/hooks/useToday';
import { formatDate } from '~/utils/dateFormats';
import { playSelectionHaptic } from '~/utils/haptics';

function openMoodEntryForm(score: MoodScore) {
  playSelectionHaptic();
  router.navigate({ pathname: '/mood/check-in', params: { score } });
}

export function MoodPromptCard() {
  const { t } = useTranslation();
  const today = useToday();
  const dayPeriod = useDayPeriod();

  return (
    <Card variant="lead">
      <AppText variant="secondary" color="onPrimary">
        {formatDate(today, 'weekdayDayMonth')}
      </AppText>
      <AppText role="heading" variant="heading" color="onPrimary">
        {t(`today.question.${dayPeriod}`)}
      </AppText>
      <View className="mt-3 flex-row gap-[7px]">
        {MOOD_SCORES.map((score) => (
          <PressableScale
            key={score}
            aria-label={describeMoodScore(score)}
            onPress={() => openMoodEntryForm(score)}
            className="flex-1 gap-1"
          >
            <View className="aspect-square items-center justify-center rounded-[18px] bg-onPrimary">
              <Mascot expression={score} size="82%" />
            </View>
            <AppText
              variant="label"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              className="text-center"
            >
              {t(`mood.scores.${score}`)}
            </AppText>
          </PressableScale>
        ))}
      </View>
    </Card>
  );
}
