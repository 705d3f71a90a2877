import { maxBy } from 'es-toolkit/array/maxBy';

/** Month numbers (1 to 12) by lower-case name. */
export type MonthNumbers = ReadonlyMap<string, number>;

const LOCALES = 'en de fr es pt it nl sv da nb fi pl cs sk hr hu ro tr id el ru uk'.split(' ');

/** Returns the lower-case words of a date, without its digits and punctuation. */
export function extractDateWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s\d.,/-]+/g) ?? [];
}

function getMonthNumbers(locale: string): MonthNumbers {
  // British English abbreviates September differently from the locale `en`.
  const monthNumbers = new Map([['sept', 9]]);
  for (const month of ['long', 'short'] as const) {
    // Formatting with a day selects the inflected name that a full date uses.
    const formatter = new Intl.DateTimeFormat(locale, { day: 'numeric', month, timeZone: 'UTC' });
    for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) {
      const words = extractDateWords(formatter.format(Date.UTC(2000, monthIndex, 15)));
      const name = maxBy(words, (word) => word.length);
      if (name) monthNumbers.set(name, monthIndex + 1);
    }
  }
  return monthNumbers;
}

/**
 * Returns the month names of the language that matches the most `dateTexts`. Languages cannot be
 * merged into one table: "listopada" is November in Polish and October in Croatian.
 */
export function detectMonthNumbers(dateTexts: readonly string[]): MonthNumbers {
  const wordLists = dateTexts.map(extractDateWords).filter((words) => words.length > 0);
  let bestMonthNumbers: MonthNumbers = new Map();
  let bestMatchCount = 0;
  for (const locale of LOCALES) {
    if (bestMatchCount === wordLists.length) break;
    const monthNumbers = getMonthNumbers(locale);
    const matches = wordLists.filter((words) => words.some((word) => monthNumbers.has(word)));
    if (matches.length > bestMatchCount) {
      bestMonthNumbers = monthNumbers;
      bestMatchCount = matches.length;
    }
  }
  return bestMonthNumbers;
}
