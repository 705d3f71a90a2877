import { getCalendars, getLocales } from 'expo-localization';

import { DAYS_PER_WEEK } from './dates';

/** Returns the ISO 3166-1 alpha-2 code of the device's region setting, if it has one. */
export function getDeviceRegion(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}

export function getLanguageTag(): string {
  return getLocales()[0].languageTag;
}

export function getHourCycle(): 'h23' | 'h12' | undefined {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getFirstWeekday(): number {
  // expo-localization numbers weekdays from 1 (Sunday).
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}

/** Returns the seven weekday numbers in the device's display order. */
export function listWeekdays(): number[] {
  const firstWeekday = getFirstWeekday();
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

export function formatNumber(value: number): string {
  return value.toLocaleString(getLanguageTag());
}
