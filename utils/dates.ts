import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A calendar date without a time zone, `yyyy-MM-dd`. String order is chronological order. */
export type LocalDate = string;
/** A wall-clock time without a time zone, `HH:mm`. */
export type LocalTime = string;

export const MS_PER_MINUTE = 60_000;
export const DAYS_PER_WEEK = 7;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return `${instant.getFullYear()}-${padTwoDigits(instant.getMonth() + 1)}-${padTwoDigits(instant.getDate())}`;
}

/** Returns the time of `instant` in the device's time zone. */
export function toLocalTime(instant: Date): LocalTime {
  return `${padTwoDigits(instant.getHours())}:${padTwoDigits(instant.getMinutes())}`;
}

/** Returns the instant of `localDate` at `localTime` in the device's time zone. */
export function toInstant(localDate: LocalDate, localTime: LocalTime = '12:00'): Date {
  return new Date(`${localDate}T${localTime}:00`);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(localDate), dayCount));
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toInstant(endDate), toInstant(startDate));
}

/** Returns the first of the `dayCount` dates that end with `endDate`. */
export function getRangeStartDate(endDate: LocalDate, dayCount: number): LocalDate {
  return addLocalDays(endDate, 1 - dayCount);
}

/** Returns the `dayCount` dates that end with `endDate`, in ascending order. */
export function listDatesEndingOn(endDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addLocalDays(endDate, index + 1 - dayCount),
  );
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(localDate: LocalDate): number {
  return toInstant(localDate).getDay();
}

/** Returns `yyyy-MM`. */
export function getMonthKey(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}
