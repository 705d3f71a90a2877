import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { InlineNotice } from '~/components/common/InlineNotice';
import { NightScreen } from '~/components/common/NightScreen';
import { TIMER_DURATIONS, type TimerKind } from '~/domain/timers';
import { useCountdown } from '~/hooks/useCountdown';
import { useNotificationPermission } from '~/hooks/useNotificationPermission';
import { useOpenSettingsAction } from '~/hooks/useOpenSettingsAction';

import { CountdownControls } from './CountdownControls';
import { CountdownDial } from './CountdownDial';
import { DurationPicker } from './DurationPicker';

interface TimerScreenProps {
  kind: TimerKind;
  /** Shown above the buttons while no timer is in progress. */
  footerAccessory: ReactNode;
}

export function TimerScreen({ kind, footerAccessory }: TimerScreenProps) {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const { areRemindersOff } = useNotificationPermission();
  const [minutes, setMinutes] = useState(TIMER_DURATIONS[kind].defaultMinutes);
  const countdown = useCountdown(kind, minutes);
  const { status } = countdown;
  const isInProgress = status === 'running' || status === 'paused';

  return (
    <NightScreen
      title={t(`timers.${kind}.title`)}
      footer={
        <>
          {!isInProgress && footerAccessory}
          <CountdownControls countdown={countdown} />
        </>
      }
    >
      <View className="grow items-center justify-evenly gap-3">
        <CountdownDial countdown={countdown} />
        <View className="min-h-[136px] w-full gap-2">
          <AppText role="heading" aria-live="polite" variant="question" className="text-center">
            {t(`timers.${kind}.headings.${status}`)}
          </AppText>
          {status === 'idle' ? (
            <DurationPicker kind={kind} minutes={minutes} onChange={setMinutes} />
          ) : (
            <AppText color="lavender" className="text-center">
              {t(`timers.${kind}.hints.${status}`)}
            </AppText>
          )}
        </View>
      </View>
      {isInProgress && areRemindersOff && (
        <InlineNotice
          tone="primary"
          icon={BellOff}
          message={t('timers.notificationsOff')}
          action={openSettingsAction}
        />
      )}
    </NightScreen>
  );
}
