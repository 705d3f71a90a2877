import type { DateCandidate } from './dateSpellings';

/** Applies to the picked file and, for an archive, to the sum of its unpacked files. */
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

type ImportErrorCode =
  | 'ambiguousDateOrder'
  | 'emptyFile'
  | 'invalidArchive'
  | 'invalidEncoding'
  | 'invalidJson'
  | 'noteTooLong'
  | 'tooLarge'
  | 'unclosedQuote'
  | 'unrecognizedFormat';

export interface ImportErrorDetails {
  /** 1-based line. Set for `ambiguousDateOrder` and `unclosedQuote`. */
  line?: number;
  /** The first ambiguous date as the file spells it. Set for `ambiguousDateOrder`. */
  value?: string;
  /** The dates that `value` can mean. Set for `ambiguousDateOrder`. */
  candidates?: DateCandidate[];
}

/** A failure of the whole file. The UI translates `code`; `message` is for developers. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly details: ImportErrorDetails;

  constructor(code: ImportErrorCode, message: string, details: ImportErrorDetails = {}) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}

/** Throws `emptyFile` or `tooLarge`. Call it with a file's size before reading the file. */
export function assertImportSize(byteCount: number): void {
  if (byteCount === 0) throw new ImportError('emptyFile', 'byteCount must be greater than 0');
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'tooLarge',
      `byteCount must be at most ${MAX_IMPORT_BYTES}, received ${byteCount}`,
    );
  }
}
