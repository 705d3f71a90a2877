import { escapeHtmlText, sanitizeHtml } from './htmlSanitizer';

const LINE_END = /(?:<\/(?:p|h2|li|ul|ol|blockquote)>)+|<br>/g;
const TAG = /<[^>]*>/g;
const TEXT_OUTSIDE_TAGS = /(?:^|>)\s*[^<\s]/;

/** Returns the unescaped, visible text of any `html`, with one line for each block. */
export function convertHtmlToText(html: string): string {
  return sanitizeHtml(html)
    .replace(LINE_END, '\n')
    .replace(TAG, '')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&')
    .trim();
}

/** Returns one paragraph for each line of `text`. */
export function convertTextToHtml(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map((line) => `<p>${escapeHtmlText(line)}</p>`)
    .join('');
}

/** Returns each of `prompts` as a heading, followed by an empty paragraph for the answer. */
export function convertPromptsToHtml(prompts: readonly string[]): string {
  return prompts.map((prompt) => `<h2>${escapeHtmlText(prompt)}</h2><p></p>`).join('');
}

/** Stops at the first character of text, so it is cheap enough for every keystroke. */
export function containsText(sanitizedHtml: string): boolean {
  return TEXT_OUTSIDE_TAGS.test(sanitizedHtml);
}
