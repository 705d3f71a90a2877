import { LinearGradient } from 'expo-linear-gradient';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { InlineNotice } from '~/components/common/InlineNotice';
import { MAX_CHROME_FONT_SCALE, NIGHT_GRADIENT } from '~/constants/theme';
import type { DictationStatus } from '~/hooks/useDictation';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';
import { useOpenSettingsAction } from '~/hooks/useOpenSettingsAction';

const PULSE = {
  animationName: { from: { transform: [{ scale: 0.86 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function DictationPanel({ status, onStop }: { status: DictationStatus; onStop(): void }) {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const isMotionReduced = useReducedMotion();
  const isTextLarge = useIsTextLarge();

  if (status === 'idle') return null;
  if (status !== 'listening') {
    return (
      <InlineNotice
        icon={Mic}
        message={t(`chat.dictation.${status}`)}
        action={status === 'denied' ? openSettingsAction : undefined}
      />
    );
  }
  return (
    <View className="flex-row items-center gap-3 overflow-hidden rounded-3xl p-3">
      <LinearGradient colors={NIGHT_GRADIENT} style={StyleSheet.absoluteFill} />
      {!isTextLarge && (
        <Animated.View style={isMotionReduced ? undefined : PULSE}>
          <View className="rounded-full bg-highlight p-2">
            <View className="rounded-full bg-lavender p-2.5">
              <AppIcon icon={Mic} color="onMood" />
            </View>
          </View>
        </Animated.View>
      )}
      <View className="flex-1">
        <AppText font="medium" color="onPrimary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t('chat.dictation.listening')}
        </AppText>
        <AppText variant="secondary" color="lavender" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t('chat.dictation.privacy')}
        </AppText>
      </View>
      <Button label={t('common.done')} variant="translucent" size="compact" onPress={onStop} />
    </View>
  );
}
