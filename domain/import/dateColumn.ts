import { uniqBy } from 'es-toolkit/array/uniqBy';

import { addLocalDays, type LocalDate } from '~/utils/dates';

import {
  hasAmbiguousYear,
  parseDateCandidates,
  type DateCandidate,
  type DateOrder,
} from './dateSpellings';
import { ImportError } from './importError';
import { detectMonthNumbers, type MonthNumbers } from './monthNames';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

export interface ImportOptions {
  /** The user's answer after an `ambiguousDateOrder` error. */
  dateOrder?: DateOrder;
  /** Excludes the readings of a two-digit year that are in the future. */
  today?: LocalDate;
}

export interface DateCell {
  line: number;
  dateText: string;
  /** The day according to another column. It shows at which end a two-digit year is. */
  dayOfMonth?: number;
}

function listCandidates(
  { dateText, dayOfMonth }: DateCell,
  monthNumbers: MonthNumbers,
  maxDate: LocalDate | undefined,
): DateCandidate[] {
  const candidates = parseDateCandidates(dateText, monthNumbers);
  if (!hasAmbiguousYear(dateText)) return candidates;

  const [first, , third] = dateText.match(/\d+/g)?.map(Number) ?? [];
  const isYearPositionKnown = dayOfMonth !== undefined && first !== third;
  return candidates.filter(({ localDate, order }) => {
    if (maxDate && localDate > maxDate) return false;
    if (!isYearPositionKnown) return true;
    return dayOfMonth === third ? Number(localDate.slice(-2)) === third : order !== 'yearFirst';
  });
}

/** Returns the orders that fit every date, or all orders if the dates contradict each other. */
function inferDateOrders(candidateLists: readonly DateCandidate[][]): DateOrder[] {
  const orderDependentLists = candidateLists.filter((candidates) => candidates[0]?.order);
  const dateOrders = DATE_ORDERS.filter((dateOrder) =>
    orderDependentLists.every((candidates) => candidates.some(({ order }) => order === dateOrder)),
  );
  return dateOrders.length > 0 ? dateOrders : DATE_ORDERS;
}

function selectCandidates(candidates: DateCandidate[], dateOrders: DateOrder[]): DateCandidate[] {
  const matches = candidates.filter(({ order }) => !order || dateOrders.includes(order));
  if (matches.length > 0 || dateOrders.includes('yearFirst')) return matches;
  // A spreadsheet can swap day and month in part of a column, but it never moves the year.
  return candidates.filter(({ order }) => order !== 'yearFirst');
}

/**
 * Maps each valid `dateText` of one file to yyyy-MM-dd. Throws `ambiguousDateOrder` when a text
 * can mean several dates and neither `options` nor the other cells decide between them.
 */
export function parseDateColumn(
  cells: readonly DateCell[],
  { dateOrder, today }: ImportOptions,
): ReadonlyMap<string, string> {
  const distinctCells = uniqBy(cells, (cell) => cell.dateText);
  const monthNumbers = detectMonthNumbers(distinctCells.map((cell) => cell.dateText));
  // The file may come from a time zone in which it is already tomorrow.
  const maxDate = today && addLocalDays(today, 1);
  const parsedCells = distinctCells.map((cell) => ({
    cell,
    candidates: listCandidates(cell, monthNumbers, maxDate),
  }));
  const dateOrders = dateOrder
    ? [dateOrder]
    : inferDateOrders(parsedCells.map(({ candidates }) => candidates));

  const localDatesByText = new Map<string, string>();
  for (const parsedCell of parsedCells) {
    const { line, dateText } = parsedCell.cell;
    const candidates = selectCandidates(parsedCell.candidates, dateOrders);
    const localDate = candidates[0]?.localDate;
    if (candidates.some((candidate) => candidate.localDate !== localDate)) {
      throw new ImportError(
        'ambiguousDateOrder',
        `Day, month or year is ambiguous in "${dateText}" on line ${line}; pass options.dateOrder`,
        { line, value: dateText, candidates },
      );
    }
    if (localDate && localDate <= (maxDate ?? localDate)) localDatesByText.set(dateText, localDate);
  }
  return localDatesByText;
}
