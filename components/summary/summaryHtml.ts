import { CLOUD_PATH } from '~/constants/mascot';
import { SUMMARY_PAGE } from '~/constants/summaryPage';
import { COLORS, MASCOT_COLORS } from '~/constants/theme';
import { escapeHtmlText } from '~/domain/htmlSanitizer';

import { renderChartSvg } from './summaryChartSvg';
import type { SummaryDocument, SummarySection } from './summaryDocument';
import type { SummaryRow } from './summarySections';

const colors = COLORS.light;
const FONT_FAMILY = '-apple-system, Roboto, Helvetica, Arial, sans-serif';
const CHART_WIDTH = 660;

const STYLES = `
  @page { size: A4; margin: ${SUMMARY_PAGE.margin}pt; }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { font: 10pt/1.45 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere; }
  p { white-space: pre-wrap; }
  header { padding-bottom: 12pt; border-bottom: 2pt solid ${colors.primary}; }
  header svg { float: right; width: 52pt; }
  h1 { font-size: 22pt; line-height: 1.3; color: ${colors.onMood}; }
  h2 { margin: 18pt 0 5pt; font-size: 13pt; color: ${colors.accent}; break-after: avoid; }
  section > svg { display: block; width: 100%; margin: 8pt 0; break-inside: avoid; }
  #note > p { padding: 10pt 12pt; border-radius: 8pt; background: ${colors.primaryTint}; }
  .row { padding: 5pt 0; border-top: 0.75pt solid ${colors.border}; break-inside: avoid; }
  #journal .row { break-inside: auto; }
  .label { font-weight: 600; break-after: avoid; }
  .value { float: right; margin-left: 16pt; font-weight: 600; }
  .warning { font-weight: 600; color: ${colors.danger}; }
  .detail { font-size: 9pt; color: ${colors.textMuted}; }
  .body { margin-top: 3pt; font-family: Georgia, serif; break-before: avoid; }
`;

const LOGO = `<svg viewBox="0 10 120 100"><path d="${CLOUD_PATH}" fill="${colors.primaryTint}"
  stroke="${MASCOT_COLORS.outline}" stroke-width="3.5" stroke-linejoin="round"/></svg>`;

/** Every text of the document is written through this function, which escapes it. */
function renderText(tagName: string, text: string | undefined, className = ''): string {
  return text ? `<${tagName} class="${className}">${escapeHtmlText(text)}</${tagName}>` : '';
}

function renderRow(row: SummaryRow): string {
  const fields = ['value', 'label', 'warning', 'detail', 'body'] as const;
  const paragraphs = fields.map((field) => renderText('p', row[field], field));
  return `<div class="row">${paragraphs.join('')}</div>`;
}

function renderSection({ id, title, text, chart, rows }: SummarySection): string {
  return `<section id="${id}">
    ${renderText('h2', title)}
    ${renderText('p', text)}
    ${chart ? renderChartSvg(chart, { width: CHART_WIDTH, colors, fontFamily: FONT_FAMILY }) : ''}
    ${rows.map(renderRow).join('')}
  </section>`;
}

/** Returns a page for printing that runs no script and loads no resource. */
export function renderSummaryHtml({
  title,
  period,
  disclaimer,
  sections,
}: SummaryDocument): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    ${renderText('title', title)}
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      ${LOGO}
      ${renderText('h1', title)}
      ${renderText('p', period)}
      ${renderText('p', disclaimer, 'detail')}
    </header>
    ${sections.map(renderSection).join('')}
  </body>
</html>`;
}
