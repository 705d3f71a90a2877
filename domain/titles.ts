import { collapseWhitespace, appendEllipsis } from '~/utils/text';

/** The editors' limit for the title of a habit, goal, milestone, key result or routine block. */
export const MAX_TITLE_LENGTH = 80;

export function isValidTitle(title: string, maxLength = MAX_TITLE_LENGTH): boolean {
  return title.trim() !== '' && title.length <= maxLength;
}

/** Fits `text` into a title. A shortened title ends with an ellipsis, after a whole word if any. */
export function convertToTitle(text: string): { title: string; isTruncated: boolean } {
  const line = collapseWhitespace(text);
  if (line.length <= MAX_TITLE_LENGTH) return { title: line, isTruncated: false };

  const spaceIndex = line.lastIndexOf(' ', MAX_TITLE_LENGTH - 1);
  const prefix = line.slice(0, spaceIndex > 0 ? spaceIndex : MAX_TITLE_LENGTH - 1);
  return { title: appendEllipsis(prefix), isTruncated: true };
}
