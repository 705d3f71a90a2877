import { extractDateWords, type MonthNumbers } from './monthNames';

export type DateOrder = 'dayFirst' | 'monthFirst';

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
const DOTTED_DAY_FIRST = /^\d{1,2}\.\s?\d{1,2}\./;
const CJK_MONTH_SUFFIX = /[月월]/;
const CLOCK_TIME = /^(\d{1,2}):([0-5]\d)(?::[0-5]\d)?\s*(?:([ap])\.?\s?m\.?)?$/i;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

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

/** Returns every calendar date that `text` can mean: none, one, or two for a text like 1/2/26. */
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
  const year = expandYear(third);
  if (DOTTED_DAY_FIRST.test(dateText)) return createCandidates(year, second, first);
  if (CJK_MONTH_SUFFIX.test(dateText)) return createCandidates(year, first, second);
  return [
    ...createCandidates(year, second, first, 'dayFirst'),
    ...createCandidates(year, first, second, 'monthFirst'),
  ];
}

/** Converts a 12-hour or 24-hour time to HH:mm. Returns undefined when `text` is not a time. */
export function parseLocalTime(text: string): string | undefined {
  const match = CLOCK_TIME.exec(text);
  if (!match) return undefined;
  const [, hourText, minuteText, meridiem] = match;
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return undefined;
  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  return `${padTwoDigits(meridiem ? (hour % 12) + meridiemOffset : hour)}:${minuteText}`;
}
