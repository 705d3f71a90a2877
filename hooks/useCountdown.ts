import { noop } from 'es-toolkit/function/noop';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/context/ServicesContext';
import { INITIAL_STOPWATCH, isStopwatchRunning } from '~/domain/stopwatch';
import { createRunningTimer, type TimerKind } from '~/domain/timers';
import { activeTimerStore, endTimer, toggleTimer } from '~/stores/activeTimers';
import { focusSessionStore } from '~/stores/focusSessions';
import { MS_PER_MINUTE } from '~/utils/dates';
import { createId } from '~/utils/ids';
import { showToast } from '~/utils/toast';

import { useAsyncAction } from './useAsyncAction';
import { useRecord } from './useCollection';
import { useElapsedMs } from './useElapsedMs';
import { useLastDefined } from './useLastDefined';
import { useNotificationPermission } from './useNotificationPermission';
import { useScreenWakeLock } from './useScreenWakeLock';

const UPDATE_INTERVAL_MS = 250;

export type Countdown = ReturnType<typeof useCountdown>;

/** Controls the persisted timer of `kind`. `useTimerCompletion` ends it when it is due. */
export function useCountdown(kind: TimerKind, selectedMinutes: number) {
  const { t } = useTranslation();
  const { bellPlayer } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const isFocused = useIsFocused();
  // A completed timer leaves the store, and stays on screen until it is dismissed.
  const lastTimer = useLastDefined(useRecord(activeTimerStore, kind));
  const [dismissedSessionId, setDismissedSessionId] = useState<string>();
  const timer = lastTimer?.sessionId === dismissedSessionId ? undefined : lastTimer;
  const durationMs = (timer?.minutes ?? selectedMinutes) * MS_PER_MINUTE;
  const elapsedMs = useElapsedMs(
    timer?.stopwatch ?? INITIAL_STOPWATCH,
    durationMs,
    UPDATE_INTERVAL_MS,
  );

  function getStatus(): 'idle' | 'running' | 'paused' | 'finished' {
    if (!timer) return 'idle';
    if (elapsedMs === durationMs) return 'finished';
    return isStopwatchRunning(timer.stopwatch) ? 'running' : 'paused';
  }
  const status = getStatus();
  useScreenWakeLock(status === 'running' && isFocused);

  const start = useAsyncAction(async () => {
    await activeTimerStore.save(createRunningTimer(kind, createId(), selectedMinutes, new Date()));
    if (kind === 'meditation') bellPlayer.playBell({ playsInSilentMode: true }).catch(noop);
    if (permission === 'requestable') requestPermission().catch(noop);
  });
  const toggle = useAsyncAction(() => toggleTimer(kind));
  const end = useAsyncAction(async () => {
    await endTimer(kind, Date.now());
    setDismissedSessionId(timer?.sessionId);
    const session = timer && focusSessionStore.findRecord(timer.sessionId);
    if (session?.completed === false)
      showToast(t('timers.endedEarly', { minutes: session.minutes }));
  });

  return {
    status,
    durationMs,
    elapsedMs,
    startTimer: start.run,
    toggleTimer: toggle.run,
    endTimer: end.run,
  };
}
