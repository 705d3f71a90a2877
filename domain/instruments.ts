import instrumentData from '~/assets/data/instruments.json';

export const INSTRUMENT_IDS = ['PHQ9', 'GAD7', 'CBI'] as const;
export const RANGE_LABELS = [
  'minimal',
  'mild',
  'moderate',
  'moderately severe',
  'severe',
  'below the high range',
  'high',
] as const;

export type InstrumentId = (typeof INSTRUMENT_IDS)[number];

interface ScoreRange {
  label: (typeof RANGE_LABELS)[number];
  min: number;
  /** Absent for a range of fractional scores that ends just below the next `min`. */
  max?: number;
}

interface Instrument {
  name: string;
  /** The question that precedes every item. */
  stem?: string;
  /** Absent if the instrument has no fixed recall period. */
  recallPeriodDays?: number;
  items: string[];
  selfHarmItemIndex?: number;
  options: { label: string; value: number }[];
  scoring: { method: 'sum' | 'mean'; min: number; max: number };
  /** In ascending order. */
  ranges: ScoreRange[];
  /** The total from which the authors advise a clinical follow-up. */
  followUpThreshold?: number;
  meaningfulChange?: { points: number; citation: string; doi: string };
  license?: string;
  citation: string;
  doi: string;
}

/** The published wording. It is not translated, because the ranges hold only for these words. */
export const INSTRUMENTS = instrumentData as Record<InstrumentId, Instrument>;

export function parseInstrumentId(value: unknown): InstrumentId | undefined {
  return INSTRUMENT_IDS.find((id) => id === value);
}
