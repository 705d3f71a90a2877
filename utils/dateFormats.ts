import { memoize } from 'es-toolkit/function/memoize';
import { t } from 'i18next';

import { addLocalDays, toLocalDate, toLocalTime, type LocalDate, type LocalTime } from './dates';
import { getHourCycle, getLanguageTag } from './deviceLocale';

const DATE_FORMATS = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

const REFERENCE_SUNDAY = '2023-01-01';

// Formatters are cached because construction is slow. They format wall-clock values as UTC, so a
// cached formatter stays correct when the device changes time zone.
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(getLanguageTag(), { ...options, timeZone: 'UTC' });
}

const getDateFormatter = memoize((format: DateFormat) => createFormatter(DATE_FORMATS[format]));
const getTimeFormatter = memoize(() =>
  createFormatter({ hour: 'numeric', minute: '2-digit', hourCycle: getHourCycle() }),
);

export function formatDate(localDate: LocalDate, format: DateFormat): string {
  return getDateFormatter(format).format(new Date(`${localDate}T00:00:00Z`));
}

export function formatTime(localTime: LocalTime): string {
  return getTimeFormatter().format(new Date(`${REFERENCE_SUNDAY}T${localTime}:00Z`));
}

/** `weekday` is 0 for Sunday to 6 for Saturday. */
export function formatWeekday(
  weekday: number,
  format: 'weekdayNarrow' | 'weekdayShort' | 'weekdayLong',
): string {
  return formatDate(addLocalDays(REFERENCE_SUNDAY, weekday), format);
}

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Returns the month name of `localDate`, with the year unless it is the year of `today`. */
export function formatMonth(localDate: LocalDate, today: LocalDate): string {
  return formatDate(localDate, isSameYear(localDate, today) ? 'month' : 'monthYear');
}

/** Returns the day and month of `localDate`, with the year unless it is the year of `today`. */
export function formatDayAndMonth(localDate: LocalDate, today: LocalDate): string {
  return formatDate(localDate, isSameYear(localDate, today) ? 'dayMonth' : 'dayMonthYear');
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with the year if it differs. */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) return t('common.today');
  if (localDate === addLocalDays(today, -1)) return t('common.yesterday');
  if (localDate === addLocalDays(today, 1)) return t('common.tomorrow');
  return formatDayAndMonth(localDate, today);
}

export function formatRelativeDateTime(
  localDate: LocalDate,
  localTime: LocalTime,
  today: LocalDate,
): string {
  return t('common.dateTime', {
    date: formatRelativeDate(localDate, today),
    time: formatTime(localTime),
  });
}

/** Formats the ISO string `instant` in the device's current time zone. */
export function formatRelativeInstant(instant: string, today: LocalDate): string {
  const date = new Date(instant);
  return formatRelativeDateTime(toLocalDate(date), toLocalTime(date), today);
}
