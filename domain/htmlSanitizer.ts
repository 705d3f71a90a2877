import { Parser } from 'htmlparser2';

/** Matches the start of any tag or character reference that the editor does not produce. */
const UNSUPPORTED_MARKUP =
  /<(?!\/?(?:p|h2|ul|ol|li|blockquote|strong|em)>|br>|ol start="\d+">)|&(?!(?:amp|lt|gt|nbsp);)/;

const HIDDEN_TAG = /^(script|style|title|template|noscript|iframe|object|svg|math)$/;
const CONTAINER_TAG = /^(ul|ol|li|blockquote)$/;
const HEADING_TAG = /^h[1-6]$/;
const BLOCK_TAG =
  /^(ul|ol|li|blockquote|h[1-6]|p|div|pre|hr|td|th|dt|dd|section|article|header|footer|figcaption)$/;
// Google Docs wraps everything that it copies in <b style="font-weight:normal">.
const NORMAL_WEIGHT_STYLE = /font-weight:\s*normal/;

/** What an element passes on to the text inside it. */
interface TextContext {
  isHidden?: boolean;
  isHeading?: boolean;
  isBold?: boolean;
  isItalic?: boolean;
  isPreformatted?: boolean;
}

export function escapeHtmlText(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function deriveContext(parent: TextContext, tagName: string, style = ''): TextContext {
  const isBoldTag = tagName === 'b' || tagName === 'strong';
  return {
    isHidden: parent.isHidden || HIDDEN_TAG.test(tagName),
    isHeading: parent.isHeading || HEADING_TAG.test(tagName),
    isBold: parent.isBold || (isBoldTag && !NORMAL_WEIGHT_STYLE.test(style)),
    isItalic: parent.isItalic || tagName === 'i' || tagName === 'em',
    isPreformatted: parent.isPreformatted || tagName === 'pre',
  };
}

function serializeText(text: string, { isBold, isItalic, isPreformatted }: TextContext): string {
  const html = escapeHtmlText(text).replace(/\r?\n/g, isPreformatted ? '<br>' : ' ');
  const italicHtml = isItalic ? `<em>${html}</em>` : html;
  return isBold ? `<strong>${italicHtml}</strong>` : italicHtml;
}

/** Builds new HTML from parser events. It copies only escaped text and list numbers. */
class SanitizingHandler {
  html = '';
  private readonly contexts: TextContext[] = [];
  private pendingText = '';
  private textBlockTag?: 'p' | 'h2';

  private get context(): TextContext {
    return this.contexts.at(-1) ?? {};
  }

  onopentag(tagName: string, { style, start = '' }: Record<string, string>): void {
    this.flushText();
    this.contexts.push(deriveContext(this.context, tagName, style));
    if (this.context.isHidden) return;

    if (BLOCK_TAG.test(tagName)) this.closeTextBlock();
    if (tagName === 'br') this.appendInline('<br>');
    else if (tagName === 'ol' && /^\d+$/.test(start)) this.html += `<ol start="${start}">`;
    else if (CONTAINER_TAG.test(tagName)) this.html += `<${tagName}>`;
  }

  ontext(text: string): void {
    if (!this.context.isHidden) this.pendingText += text;
  }

  onclosetag(tagName: string): void {
    this.flushText();
    if (this.contexts.pop()?.isHidden !== false) return;

    if (BLOCK_TAG.test(tagName)) this.closeTextBlock();
    if (CONTAINER_TAG.test(tagName)) this.html += `</${tagName}>`;
  }

  onend(): void {
    this.flushText();
    this.closeTextBlock();
  }

  private flushText(): void {
    // Whitespace between blocks is source indentation.
    const content = this.textBlockTag ? this.pendingText : this.pendingText.trim();
    if (content !== '') this.appendInline(serializeText(this.pendingText, this.context));
    this.pendingText = '';
  }

  private appendInline(html: string): void {
    if (!this.textBlockTag) {
      this.textBlockTag = this.context.isHeading ? 'h2' : 'p';
      this.html += `<${this.textBlockTag}>`;
    }
    this.html += html;
  }

  private closeTextBlock(): void {
    if (this.textBlockTag) this.html += `</${this.textBlockTag}>`;
    this.textBlockTag = undefined;
  }
}

/**
 * Reduces `html` to the journal editor's schema: paragraphs, one heading level, lists, quotes,
 * bold, italic and line breaks. Visible text is kept. Conforming HTML is returned unparsed.
 */
export function sanitizeHtml(html: string): string {
  if (!UNSUPPORTED_MARKUP.test(html)) return html;
  const handler = new SanitizingHandler();
  new Parser(handler).end(html);
  return handler.html;
}
