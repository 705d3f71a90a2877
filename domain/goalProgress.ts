import { clamp } from 'es-toolkit/math/clamp';
import { mean } from 'es-toolkit/math/mean';

import type { Goal, KeyResult } from './goals';
import { isValidTitle } from './titles';

// Three decimals are refused, because "1,000" and "1.000" can also mean one thousand.
const KEY_RESULT_VALUE_PATTERN = /^\d{1,12}([.,]\d{1,2})?$/;

/** Parses a non-negative number with a decimal point or a decimal comma. */
export function parseKeyResultValue(text: string): number | undefined {
  return KEY_RESULT_VALUE_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : undefined;
}

interface KeyResultTexts {
  title: string;
  /** Absent for a new key result, whose baseline is `current`. */
  baseline?: string;
  current: string;
  target: string;
}

/** Returns undefined if any of `texts` is invalid. */
export function parseKeyResult(id: string, texts: KeyResultTexts): KeyResult | undefined {
  const baseline = parseKeyResultValue(texts.baseline ?? texts.current);
  const current = parseKeyResultValue(texts.current);
  const target = parseKeyResultValue(texts.target);
  if (baseline === undefined || current === undefined || target === undefined) return undefined;
  if (!isValidTitle(texts.title)) return undefined;
  return { id, title: texts.title.trim(), baseline, current, target };
}

/** Returns 0 to 1. */
export function calculateKeyResultProgress({ baseline, current, target }: KeyResult): number {
  if (baseline > target) return clamp((baseline - current) / (baseline - target), 0, 1);
  if (target === 0) return current === 0 ? 1 : 0;
  return Math.min(current / target, 1);
}

/** Returns the mean progress, 0 to 1, of the milestones and key results, if there are any. */
export function calculateGoalProgress(goal: Goal): number | undefined {
  if (goal.status === 'done') return 1;
  const values = [
    ...goal.milestones.map(({ done }) => Number(done)),
    ...(goal.framework === 'OKR' ? goal.keyResults.map(calculateKeyResultProgress) : []),
  ];
  return values.length > 0 ? mean(values) : undefined;
}
