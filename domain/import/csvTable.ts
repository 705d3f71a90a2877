import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';
import Papa from 'papaparse';

import { ImportError } from './importError';

export interface CsvRow {
  /** 1-based line on which the row starts. */
  line: number;
  /** Trimmed cells by column name. A name has only lower-case letters and digits: `fulldate`. */
  cells: Partial<Record<string, string>>;
  /** Non-empty cells after the last named column. */
  extraCells: string[];
}

interface CsvLayout {
  delimiter: string;
  columns: string[];
  firstDataRowIndex: number;
}

// Papa Parse guesses the delimiter from field counts, which title rows distort.
const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 2048;

function parseFields(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // Papa Parse recognises a quoted field only when no space precedes the quote.
  const quotedField = new RegExp(`([${delimiter}\\n]) *((?:"[^"]*")+)`, 'g');
  const normalizedText = text.replace(/\r\n?/g, '\n').replace(quotedField, '$1$2');
  return Papa.parse<string[]>(normalizedText, { delimiter, newline: '\n' });
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Finds the header: the first row that has every name of one of the `requiredColumnSets`. */
export function findCsvLayout(
  text: string,
  requiredColumnSets: readonly (readonly string[])[],
): CsvLayout | undefined {
  for (const delimiter of DELIMITERS) {
    const { data } = parseFields(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    for (const [rowIndex, fields] of data.entries()) {
      const columns = dropRightWhile(fields.map(normalizeColumnName), (name) => name === '');
      if (requiredColumnSets.some((names) => names.every((name) => columns.includes(name)))) {
        return { delimiter, columns, firstDataRowIndex: rowIndex + 1 };
      }
    }
  }
  return undefined;
}

/** Returns the layout of a file without a header. Its first field must contain no delimiter. */
export function createHeaderlessLayout(text: string, columns: string[]): CsvLayout {
  return { delimiter: /[,;\t]/.exec(text)?.[0] ?? ',', columns, firstDataRowIndex: 0 };
}

function createRow(fields: string[], columns: string[], line: number): CsvRow {
  const cells: CsvRow['cells'] = {};
  columns.forEach((name, index) => {
    cells[name] = fields[index];
  });
  return { line, cells, extraCells: fields.slice(columns.length).filter(Boolean) };
}

/** Returns the non-empty data rows. Throws `unclosedQuote` when row boundaries are unreliable. */
export function parseCsvRows(text: string, layout: CsvLayout): CsvRow[] {
  const { data, errors } = parseFields(text, layout.delimiter);
  const errorCodesByRowIndex = new Map(errors.map((error) => [error.row, error.code]));
  const rows: CsvRow[] = [];
  let line = 1;
  data.forEach((rawFields, rowIndex) => {
    const lineCount = rawFields.join('').split('\n').length;
    const errorCode = errorCodesByRowIndex.get(rowIndex);
    // An unescaped quote within one line is kept as text. Across lines it may have merged rows.
    if (errorCode === 'MissingQuotes' || (errorCode === 'InvalidQuotes' && lineCount > 1)) {
      throw new ImportError('unclosedQuote', `Line ${line} has an unclosed quote`, { line });
    }
    const fields = rawFields.map((field) => field.trim());
    if (rowIndex >= layout.firstDataRowIndex && fields.some(Boolean)) {
      rows.push(createRow(fields, layout.columns, line));
    }
    line += lineCount;
  });
  return rows;
}

/** Parses a number with a decimal point or comma. Returns undefined for any other `cell`. */
export function parseCsvNumber(cell: string | undefined): number | undefined {
  if (!cell) return undefined;
  const value = Number(cell.normalize('NFKC').replace(',', '.'));
  return Number.isFinite(value) ? value : undefined;
}
