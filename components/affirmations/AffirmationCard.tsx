import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { IconButton } from '~/components/common/IconButton';
import { Mascot } from '~/components/common/Mascot';
import { COLORS, MOOD_COLORS } from '~/constants/theme';
import type { Affirmation } from '~/domain/affirmations';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';

import { FavoriteToggle } from './FavoriteToggle';

const GRADIENTS: Record<Affirmation['theme'], [string, string]> = {
  kindness: [COLORS.light.lavender, MOOD_COLORS[5]],
  worry: [MOOD_COLORS[2], MOOD_COLORS[4]],
  hardDays: [MOOD_COLORS[1], MOOD_COLORS[2]],
  rest: [MOOD_COLORS[3], MOOD_COLORS[1]],
  courage: [MOOD_COLORS[5], MOOD_COLORS[4]],
  connection: [MOOD_COLORS[4], COLORS.light.lavender],
  custom: [COLORS.light.lavender, MOOD_COLORS[2]],
};

export function AffirmationCard({
  affirmation: { id, theme, text },
}: {
  affirmation: Affirmation;
}) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  return (
    <View className="grow items-center justify-between gap-3 overflow-hidden rounded-[30px] px-7 py-5">
      <LinearGradient
        colors={GRADIENTS[theme]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-20 -top-24 h-64 w-64 rounded-full bg-onPrimary opacity-25" />
      <AppText variant="label" font="medium" color="onMood" className="uppercase tracking-[1px]">
        {t(`affirmations.filters.${theme}`)}
      </AppText>
      <View className="w-full items-center gap-2">
        {!isShortScreen && <Mascot expression="resting" size={72} />}
        <AppText
          variant={isShortScreen ? 'heading' : 'question'}
          font="serif"
          color="onMood"
          className="w-full text-center"
        >
          {text}
        </AppText>
      </View>
      <View className="flex-row gap-3">
        <FavoriteToggle affirmationId={id} />
        {theme === 'custom' && (
          <IconButton
            icon={Pencil}
            color="onMood"
            label={t('affirmations.edit')}
            onPress={() =>
              router.navigate({ pathname: '/tools/affirmations/edit', params: { id } })
            }
            className="bg-onPrimary"
          />
        )}
      </View>
    </View>
  );
}
