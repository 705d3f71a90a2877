import { padTwoDigits } from '~/utils/dates';

import { extractDateWords, type MonthNumbers } from './monthNames';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateCandidate {
  /** yyyy-MM-dd */
  localDate: string;
  /** The order that this candidate assumes. Absent when the spelling itself fixes the order. */
  order?: DateOrder;
}

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const SERIAL_NUMBER = /^(\d{5})(?:[.,]\d+)?$/;
const TIME_SUFFIX = /[T\s]\d{1,2}:\d{2}.*/;
const YEAR_FIRST = /^\d{4}\D/;
const CJK_SHORT_YEAR_FIRST = /^\d\d\s?[年년]/;
const SHORT_YEAR_FIRST = /^\D*\d\d\D+\d\d?\D+\d\d?\D*$/;
/** No locale writes the month first with dots. */
const DOTTED_DATE = /^\d{1,2}\.\s?\d{1,2}\./;
const CJK_MONTH_SUFFIX = /[月월]/;
const CLOCK_TIME = /^(\d{1,2}):([0-5]\d)(?::[0-5]\d)?\s*(?:([ap])\.?\s?m\.?)?$/i;
const CJK_AM_MARKER = /上午|凌晨|清晨|早上|午前|오전/;
const CJK_PM_MARKER = /下午|中午|傍晚|晚上|午後|오후/;

function expandYear(year: number): number {
  return year < 100 ? 2000 + year : year;
}

/** Returns one candidate, or none when the date does not exist. */
function createCandidates(
  year: number,
  month: number,
  day: number,
  order?: DateOrder,
): DateCandidate[] {
  if (year < MIN_YEAR || year > MAX_YEAR) return [];
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return [];
  return [{ localDate: `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`, order }];
}

/** Spreadsheets count days from 30 December 1899. */
function parseSerialNumber(serialNumber: number): DateCandidate[] {
  const date = new Date(Date.UTC(1899, 11, 30 + serialNumber));
  return createCandidates(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** Returns every calendar date that `text` can mean: up to three, for a text like 01/02/26. */
export function parseDateCandidates(text: string, monthNumbers: MonthNumbers): DateCandidate[] {
  const serialMatch = SERIAL_NUMBER.exec(text);
  if (serialMatch) return parseSerialNumber(Number(serialMatch[1]));

  const dateText = text.replace(TIME_SUFFIX, '');
  const numbers = dateText.match(/\d+/g)?.map(Number) ?? [];
  const [first, second, third] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) return [];

  if (third === undefined) {
    // The last match is the month: a weekday before it can share its abbreviation (Spanish "mar").
    const month = extractDateWords(dateText)
      .map((word) => monthNumbers.get(word))
      .findLast(Boolean);
    if (month === undefined) return [];
    return YEAR_FIRST.test(dateText)
      ? createCandidates(first, month, second)
      : createCandidates(expandYear(second), month, first);
  }
  if (YEAR_FIRST.test(dateText)) return createCandidates(first, second, third);
  if (CJK_SHORT_YEAR_FIRST.test(dateText)) {
    return createCandidates(expandYear(first), second, third);
  }
  const year = expandYear(third);
  if (CJK_MONTH_SUFFIX.test(dateText)) return createCandidates(year, first, second);

  const candidates = createCandidates(year, second, first, 'dayFirst');
  if (!DOTTED_DATE.test(dateText)) {
    candidates.push(...createCandidates(year, first, second, 'monthFirst'));
  }
  if (SHORT_YEAR_FIRST.test(dateText)) {
    candidates.push(...createCandidates(expandYear(first), second, third, 'yearFirst'));
  }
  return candidates;
}

/** True for a text like 26-01-31, whose year can be its first or its last number. */
export function hasAmbiguousYear(text: string): boolean {
  return SHORT_YEAR_FIRST.test(text.replace(TIME_SUFFIX, ''));
}

/** Rewrites a Chinese, Japanese or Korean marker, on either side of the time, as a suffix. */
function normalizeMeridiem(text: string): string {
  if (CJK_AM_MARKER.test(text)) return `${text.replace(CJK_AM_MARKER, '').trim()} am`;
  if (CJK_PM_MARKER.test(text)) return `${text.replace(CJK_PM_MARKER, '').trim()} pm`;
  return text;
}

/** Converts a 12-hour or 24-hour time to HH:mm. Returns undefined when `text` is not a time. */
export function parseLocalTime(text: string): string | undefined {
  const match = CLOCK_TIME.exec(normalizeMeridiem(text));
  if (!match) return undefined;
  const [, hourText, minuteText, meridiem] = match;
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return undefined;
  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  return `${padTwoDigits(meridiem ? (hour % 12) + meridiemOffset : hour)}:${minuteText}`;
}
