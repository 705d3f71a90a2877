import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { MOOD_COLORS } from '~/constants/theme';
import { MOOD_SCORES } from '~/domain/mood';

export function MoodLegend() {
  const { t } = useTranslation();

  return (
    <View aria-hidden className="mt-3 flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {MOOD_SCORES.map((score) => (
        <View key={score} className="flex-row items-center gap-1">
          <View className="h-3 w-3 rounded" style={{ backgroundColor: MOOD_COLORS[score] }} />
          <AppText variant="label" color="textMuted">
            {t(`mood.scores.${score}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
