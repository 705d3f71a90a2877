type SkipReason =
  | 'duplicate'
  | 'invalidDate'
  | 'invalidFrequency'
  | 'invalidTime'
  | 'invalidValue'
  | 'missingMood'
  | 'missingName';

export interface SkippedRow {
  /** CSV: the 1-based line on which the row starts. JSON: the 1-based position in `items`. */
  line: number;
  reason: SkipReason;
  /** Path of the row's file inside an archive. */
  filePath?: string;
}
