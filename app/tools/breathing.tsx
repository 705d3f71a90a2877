import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button, type ButtonProps } from '~/components/common/Button';
import { NightScreen } from '~/components/common/NightScreen';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { BreathingPacer } from '~/components/tools/BreathingPacer';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import {
  BREATHING_PATTERN_IDS,
  BREATHING_PATTERNS,
  calculateExpansion,
  type BreathingPatternId,
} from '~/domain/breathing';
import { useBreathingSession, type BreathingStatus } from '~/hooks/useBreathingSession';
import { navigateBack } from '~/utils/navigation';

const RESTING_EXPANSION = 0.6;

export default function BreathingRoute() {
  const { t } = useTranslation();
  const [patternId, setPatternId] = useState<BreathingPatternId>('slow');
  const pattern = BREATHING_PATTERNS[patternId];
  const [cycleCount, setCycleCount] = useState(pattern.defaultCycleCount);
  const { status, position, progress, ...session } = useBreathingSession(pattern, cycleCount);

  const isInProgress = status === 'running' || status === 'paused';
  const remainingSeconds = Math.ceil((position.phase.durationMs - position.phaseElapsedMs) / 1000);

  const primaryActions: Record<BreathingStatus, ButtonProps> = {
    idle: { label: t('common.start'), icon: Play, onPress: session.resume },
    running: {
      label: t('common.pause'),
      icon: Pause,
      variant: 'translucent',
      onPress: session.pause,
    },
    paused: { label: t('common.resume'), icon: Play, onPress: session.resume },
    finished: { label: t('common.done'), onPress: navigateBack },
  };

  function handlePatternChange(id: BreathingPatternId) {
    setPatternId(id);
    setCycleCount(BREATHING_PATTERNS[id].defaultCycleCount);
    session.reset();
  }

  return (
    <NightScreen
      title={t('breathing.title')}
      footer={
        <>
          <AppText
            variant="secondary"
            color="lavender"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            className="text-center"
          >
            {isInProgress
              ? t('breathing.round', { number: position.cycleIndex + 1, total: cycleCount })
              : t('breathing.caution')}
          </AppText>
          <Button {...primaryActions[status]} />
        </>
      }
    >
      <View className="grow items-center justify-between gap-3">
        <SegmentedControl
          isCompact
          label={t('breathing.patternLabel')}
          options={BREATHING_PATTERN_IDS.map((id) => ({
            value: id,
            label: t(`breathing.patterns.${id}.name`),
          }))}
          value={patternId}
          onChange={handlePatternChange}
        />
        <BreathingPacer
          expansion={isInProgress ? calculateExpansion(position) : RESTING_EXPANSION}
          progress={progress}
        />
        <View className="min-h-28 max-w-full items-center gap-1">
          <AppText variant="question" className="text-center">
            {status === 'running'
              ? t(`breathing.phases.${position.phase.kind}`)
              : t(`breathing.statuses.${status}`)}
          </AppText>
          {isInProgress && (
            <AppText variant="section" font="regular" color="lavender">
              {remainingSeconds}
            </AppText>
          )}
          {status === 'idle' && (
            <>
              <AppText color="lavender" className="text-center">
                {t(`breathing.patterns.${patternId}.description`)}
              </AppText>
              <SegmentedControl
                isCompact
                label={t('breathing.lengthLabel')}
                options={pattern.cycleCountOptions.map((count) => ({
                  value: count,
                  label: t('breathing.roundCount', { count }),
                }))}
                value={cycleCount}
                onChange={setCycleCount}
              />
            </>
          )}
          {status === 'finished' && (
            <Button
              label={t('breathing.repeat')}
              variant="translucent"
              size="compact"
              onPress={session.reset}
              className="mt-2"
            />
          )}
        </View>
      </View>
    </NightScreen>
  );
}
