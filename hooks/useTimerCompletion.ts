import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from '~/context/ServicesContext';
import { getTimerEndMs, type TimerKind } from '~/domain/timers';
import { activeTimerStore, endTimer } from '~/stores/activeTimers';
import { playSuccessHaptic } from '~/utils/haptics';
import { showToast } from '~/utils/toast';

import { useRecord } from './useCollection';
import { useForegroundCount } from './useForegroundCount';

/** A timer that is overdue by more than this ends without a bell or haptic. */
const MAX_BELL_DELAY_MS = 3000;

/** Ends the timer of `kind` when it is due, on any screen, and at start-up if it is overdue. */
export function useTimerCompletion(kind: TimerKind): void {
  const { t } = useTranslation();
  const { bellPlayer } = useServices();
  const timer = useRecord(activeTimerStore, kind);
  const endMs = timer && getTimerEndMs(timer);
  // A timeout does not advance while the process is suspended, so each foreground restarts it.
  const foregroundCount = useForegroundCount();

  const completeTimer = useEffectEvent((dueMs: number) => {
    if (Date.now() - dueMs <= MAX_BELL_DELAY_MS && AppState.currentState !== 'background') {
      playSuccessHaptic();
      bellPlayer.playBell({ playsInSilentMode: kind === 'meditation' }).catch(noop);
    }
    endTimer(kind, dueMs).catch(() => showToast(t('timers.logFailed'), 'danger'));
  });

  useEffect(() => {
    if (endMs === undefined) return;
    const timeout = setTimeout(() => completeTimer(endMs), Math.max(0, endMs - Date.now()));
    return () => clearTimeout(timeout);
  }, [endMs, foregroundCount]);
}
