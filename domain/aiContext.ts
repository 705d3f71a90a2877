import { MAX_CONTEXT_LENGTH } from '~/functions/src/contracts/chat';
import { getRangeStartDate, type LocalDate } from '~/utils/dates';
import { collapseWhitespace, appendEllipsis } from '~/utils/text';

import type { ContextCategory } from './aiConsent';
import { CONTEXT_SECTIONS, type ContextRecords } from './aiContextSummaries';

export const CONTEXT_DAY_COUNT = 30;

const MAX_LINE_LENGTH = 280;
const SECTION_SEPARATOR = '\n\n';

interface AiContext {
  /** Empty if no enabled category has a recent record. */
  text: string;
  /** The categories that `text` contains. */
  categories: ContextCategory[];
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return appendEllipsis(text.slice(0, maxLength - 1));
}

function formatSection(title: string, lines: readonly string[]): string {
  const items = lines.map((line) => truncateText(collapseWhitespace(line), MAX_LINE_LENGTH));
  return [title, ...items].join('\n- ');
}

/** Returns the highest limit at which `lengths`, each cut to it, sum to at most `totalLength`. */
function calculateSectionLimit(lengths: readonly number[], totalLength: number): number {
  const ascendingLengths = [...lengths].sort((first, second) => first - second);
  let remainingLength = totalLength;
  for (const [index, length] of ascendingLengths.entries()) {
    const equalShare = Math.floor(remainingLength / (lengths.length - index));
    if (length > equalShare) return equalShare;
    remainingLength -= length;
  }
  return totalLength;
}

/**
 * Summarises `enabledCategories` over the 30 days that end on `today`. Each category gets an equal
 * share of MAX_CONTEXT_LENGTH, and the longer ones divide what the shorter ones leave.
 */
export function buildAiContext(
  records: ContextRecords,
  enabledCategories: readonly ContextCategory[],
  today: LocalDate,
): AiContext {
  const startDate = getRangeStartDate(today, CONTEXT_DAY_COUNT);
  const sections = enabledCategories.flatMap((category) => {
    const { title, summarize } = CONTEXT_SECTIONS[category];
    const lines = summarize(records, (date) => date >= startDate && date <= today);
    return lines.length === 0 ? [] : { category, text: formatSection(title, lines) };
  });
  if (sections.length === 0) return { text: '', categories: [] };

  const heading = `Last ${CONTEXT_DAY_COUNT} days, to ${today}`;
  const sectionLimit = calculateSectionLimit(
    sections.map(({ text }) => text.length),
    MAX_CONTEXT_LENGTH - heading.length - sections.length * SECTION_SEPARATOR.length,
  );
  const sectionTexts = sections.map(({ text }) => truncateText(text, sectionLimit));
  return {
    text: [heading, ...sectionTexts].join(SECTION_SEPARATOR),
    categories: sections.map(({ category }) => category),
  };
}
