import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getBreathingPosition,
  getCycleDurationMs,
  type BreathingPattern,
} from '~/domain/breathing';
import {
  INITIAL_STOPWATCH,
  isStopwatchRunning,
  pauseStopwatch,
  resumeStopwatch,
} from '~/domain/stopwatch';
import { playImpactHaptic, playSuccessHaptic } from '~/utils/haptics';
import { announceMessage } from '~/utils/toast';

import { useAppStateChange } from './useAppStateChange';
import { useElapsedMs } from './useElapsedMs';
import { useScreenWakeLock } from './useScreenWakeLock';

export const BREATHING_UPDATE_INTERVAL_MS = 100;

export type BreathingStatus = 'idle' | 'running' | 'paused' | 'finished';

/** Paces `cycleCount` cycles of `pattern`. It pauses when the screen or the app is left. */
export function useBreathingSession(pattern: BreathingPattern, cycleCount: number) {
  const { t } = useTranslation();
  const [stopwatch, setStopwatch] = useState(INITIAL_STOPWATCH);
  const durationMs = getCycleDurationMs(pattern) * cycleCount;
  const elapsedMs = useElapsedMs(stopwatch, durationMs, BREATHING_UPDATE_INTERVAL_MS);
  const position = getBreathingPosition(pattern, elapsedMs);
  const phaseKind = position.phase.kind;

  function getStatus(): BreathingStatus {
    if (elapsedMs === durationMs) return 'finished';
    if (isStopwatchRunning(stopwatch)) return 'running';
    return elapsedMs === 0 ? 'idle' : 'paused';
  }
  const status = getStatus();

  const pause = useCallback(
    () => setStopwatch((current) => pauseStopwatch(current, Date.now())),
    [],
  );
  useFocusEffect(useCallback(() => pause, [pause]));
  useAppStateChange((state) => {
    if (state === 'background') pause();
  });
  useScreenWakeLock(status === 'running');

  useEffect(() => {
    if (status === 'finished') playSuccessHaptic();
    if (status !== 'running') return;
    playImpactHaptic();
    announceMessage(t(`breathing.phases.${phaseKind}`));
  }, [status, phaseKind, t]);

  return {
    status,
    position,
    progress: elapsedMs / durationMs,
    pause,
    resume: () => setStopwatch(resumeStopwatch(stopwatch, Date.now())),
    reset: () => setStopwatch(INITIAL_STOPWATCH),
  };
}
