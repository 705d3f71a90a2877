import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { IconButton } from '~/components/common/IconButton';
import { Mascot } from '~/components/common/Mascot';
import type { Affirmation } from '~/domain/affirmations';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';

import { AffirmationBackground } from './AffirmationBackground';
import { FavoriteToggle } from './FavoriteToggle';

export function AffirmationCard({
  affirmation: { id, theme, text },
}: {
  affirmation: Affirmation;
}) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  return (
    <View className="grow items-center justify-between gap-3 overflow-hidden rounded-[30px] px-7 py-5">
      <AffirmationBackground theme={theme} />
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
