import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Mascot } from '~/components/common/Mascot';
import { ProgressRing } from '~/components/common/ProgressRing';
import { formatCountdown } from '~/domain/timers';
import type { Countdown } from '~/hooks/useCountdown';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';
import { MS_PER_MINUTE } from '~/utils/dates';

export function CountdownDial({ countdown }: { countdown: Countdown }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const size = isShortScreen ? 184 : 300;
  const { status, durationMs, elapsedMs } = countdown;
  const isFinished = status === 'finished';

  return (
    <ProgressRing progress={elapsedMs / durationMs} size={size}>
      <View className="h-[86%] w-[86%] items-center justify-center rounded-full bg-highlight pb-4">
        <Mascot expression={isFinished ? 'default' : 'resting'} size={size * 0.36} />
        <AppText role="timer" variant={isShortScreen ? 'question' : 'display'} font="semibold">
          {isFinished
            ? t('timers.minutes', { minutes: durationMs / MS_PER_MINUTE })
            : formatCountdown(durationMs - elapsedMs)}
        </AppText>
      </View>
    </ProgressRing>
  );
}
