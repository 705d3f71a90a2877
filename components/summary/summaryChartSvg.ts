import { line } from 'd3-shape';

import { MOOD_COLORS, type Colors } from '~/constants/theme';
import { MOOD_SCORES, roundMoodScore } from '~/domain/mood';
import { formatDate } from '~/utils/dateFormats';

import type { SummaryChart } from './summarySections';

export const SUMMARY_CHART_HEIGHT = 140;
const PLOT = { top: 8, height: 108, left: 22, right: 6 };

interface ChartStyle {
  width: number;
  colors: Colors;
  fontFamily: string;
}

interface ChartPoint {
  x: number;
  /** 0 on a date without an entry. */
  score: number;
}

function getScoreY(score: number): number {
  return PLOT.top + ((5 - score) / 4) * PLOT.height;
}

const hasScore = ({ score }: ChartPoint) => score > 0;
const createLinePath = line<ChartPoint>()
  .x(({ x }) => x)
  .y(({ score }) => getScoreY(score))
  .defined(hasScore);

/** Returns SVG markup for both the preview and the PDF. It contains no text that the user wrote. */
export function renderChartSvg(
  { dates, dailyMeans }: SummaryChart,
  { width, colors, fontFamily }: ChartStyle,
): string {
  const lastIndex = dates.length - 1;
  const stepWidth = (width - PLOT.left - PLOT.right) / lastIndex;
  const points = dates.map((date, index) => ({
    date,
    x: PLOT.left + index * stepWidth,
    score: dailyMeans.get(date) ?? 0,
  }));
  const scoredPoints = points.filter(hasScore);
  const anchorsByIndex = { 0: 'start', [Math.round(lastIndex / 2)]: 'middle', [lastIndex]: 'end' };

  const renderLabel = (text: string | number, x: number, y: number, anchor: string) =>
    `<text x="${x}" y="${y}" text-anchor="${anchor}" font-family="${fontFamily}" font-size="11"
      fill="${colors.textMuted}">${text}</text>`;

  const gridLines = MOOD_SCORES.map(
    (score) =>
      `<path d="M${PLOT.left - 6} ${getScoreY(score)}H${width}" stroke="${colors.border}"/>` +
      renderLabel(score, 5, getScoreY(score) + 4, 'middle'),
  );
  const dateLabels = points.map(({ date, x }, index) => {
    const anchor = anchorsByIndex[index];
    const y = SUMMARY_CHART_HEIGHT - 4;
    return anchor ? renderLabel(formatDate(date, 'dayMonthShort'), x, y, anchor) : '';
  });
  const markers = scoredPoints.map(
    ({ x, score }) =>
      `<circle cx="${x}" cy="${getScoreY(score)}" r="${Math.min(4, 1 + stepWidth / 4)}"
        fill="${MOOD_COLORS[roundMoodScore(score)]}"/>`,
  );

  return `<svg viewBox="0 0 ${width} ${SUMMARY_CHART_HEIGHT}">
    ${gridLines.join('')}${dateLabels.join('')}
    <g fill="none" stroke="${colors.accent}" stroke-width="1.25" stroke-linecap="round">
      <path d="${createLinePath(scoredPoints)}" stroke-dasharray="1 4"/>
      <path d="${createLinePath(points)}" stroke-width="1.75"/>
      ${markers.join('')}
    </g>
  </svg>`;
}
