import { uniqBy } from 'es-toolkit/array';

import { parseDateCandidates, type DateCandidate, type DateOrder } from './dateSpellings';
import { ImportError } from './importError';
import { detectMonthNumbers } from './monthNames';

export interface ImportOptions {
  /** The user's answer after an `ambiguousDateOrder` error. */
  dateOrder?: DateOrder;
}

export interface DateCell {
  line: number;
  dateText: string;
}

/** Returns the order that dates like 13/01/2026 prove, unless they contradict each other. */
function inferDateOrder(candidateLists: readonly DateCandidate[][]): DateOrder | undefined {
  const provenOrders = new Set(
    candidateLists.map((candidates) =>
      candidates.length === 1 ? candidates[0]?.order : undefined,
    ),
  );
  provenOrders.delete(undefined);
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}

/**
 * Maps each valid `dateText` of one file to yyyy-MM-dd. Throws `ambiguousDateOrder` when a text
 * can mean two dates and neither `options` nor the other cells decide between them.
 */
export function parseDateColumn(
  cells: readonly DateCell[],
  options: ImportOptions,
): ReadonlyMap<string, string> {
  const distinctCells = uniqBy(cells, (cell) => cell.dateText);
  const monthNumbers = detectMonthNumbers(distinctCells.map((cell) => cell.dateText));
  const parsedCells = distinctCells.map(({ line, dateText }) => ({
    line,
    dateText,
    candidates: parseDateCandidates(dateText, monthNumbers),
  }));
  const dateOrder = options.dateOrder ?? inferDateOrder(parsedCells.map((cell) => cell.candidates));

  const localDatesByText = new Map<string, string>();
  for (const { line, dateText, candidates } of parsedCells) {
    const [first, second = first] = candidates;
    if (!first || !second) continue;
    if (!dateOrder && first.localDate !== second.localDate) {
      throw new ImportError(
        'ambiguousDateOrder',
        `Day and month are ambiguous in "${dateText}" on line ${line}; pass options.dateOrder`,
        { line, value: dateText },
      );
    }
    localDatesByText.set(dateText, second.order === dateOrder ? second.localDate : first.localDate);
  }
  return localDatesByText;
}
