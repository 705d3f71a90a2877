import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDayPeriod, type DayPeriod } from '~/domain/dayPeriod';
import {
  MS_PER_MINUTE,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '~/utils/dates';

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

/** Notifies `listeners` at the start of each minute and on each app state change. */
function startClock(): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    timeout = setTimeout(handleTick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }

  function handleTick() {
    clearTimeout(timeout);
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/** Returns the current local date. It updates at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
}

export function useCurrentTime(): LocalTime {
  return useSyncExternalStore(subscribeToClock, () => toLocalTime(new Date()));
}

export function useDayPeriod(): DayPeriod {
  return useSyncExternalStore(subscribeToClock, () => getDayPeriod(new Date().getHours()));
}
