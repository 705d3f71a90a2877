import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { Mascot } from '~/components/common/Mascot';
import { FONTS, MOOD_COLORS } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { roundMoodScore } from '~/domain/mood';
import { formatDate } from '~/utils/dateFormats';
import { DAYS_PER_WEEK, type LocalDate } from '~/utils/dates';

const AXIS_SCORES = [5, 3, 1] as const;
const AXIS_ICON_SIZE = 26;
const PLOT = { top: 13, height: 112, left: 46, right: 16 };
const CHART_HEIGHT = 156;

interface ChartPoint {
  localDate: LocalDate;
  x: number;
  meanScore: number | undefined;
}

function getScoreY(score: number): number {
  return PLOT.top + ((5 - score) / 4) * PLOT.height;
}

function hasScore(point: ChartPoint): point is ChartPoint & { meanScore: number } {
  return point.meanScore !== undefined;
}

const getPointX = (point: ChartPoint) => point.x;
const getPointY = (point: ChartPoint) => getScoreY(point.meanScore ?? NaN);
const createLinePath = line(getPointX, getPointY).defined(hasScore).curve(curveMonotoneX);
const createAreaPath = area(getPointX, getScoreY(1), getPointY).curve(curveMonotoneX);

interface MoodTrendChartProps {
  dates: LocalDate[];
  dailyMeans: ReadonlyMap<LocalDate, number>;
}

/** Daily mean scores on a fixed 1 to 5 axis. A dotted line crosses dates without an entry. */
export function MoodTrendChart({ dates, dailyMeans }: MoodTrendChartProps) {
  const colors = useColors();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const isWeek = dates.length <= DAYS_PER_WEEK;
  const stepWidth = (width - PLOT.left - PLOT.right) / (dates.length - 1);
  const points = dates.map((localDate, index) => ({
    localDate,
    x: PLOT.left + index * stepWidth,
    meanScore: dailyMeans.get(localDate),
  }));
  const scoredPoints = points.filter(hasScore);
  const labelledPoints = isWeek ? points : points.filter((_, index) => index % 9 === 1);

  return (
    <View
      aria-hidden
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {AXIS_SCORES.map((score) => (
            <Line
              key={score}
              x1={AXIS_ICON_SIZE + 8}
              x2={width}
              y1={getScoreY(score)}
              y2={getScoreY(score)}
              stroke={colors.border}
              strokeDasharray="3 4"
            />
          ))}
          <Path d={createAreaPath(scoredPoints) ?? ''} fill={`url(#${gradientId})`} />
          <G fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round">
            <Path d={createLinePath(scoredPoints) ?? ''} strokeWidth={1.5} strokeDasharray="1 5" />
            <Path d={createLinePath(points) ?? ''} />
          </G>
          {scoredPoints.map(({ localDate, x, meanScore }) => (
            <Circle
              key={localDate}
              cx={x}
              cy={getScoreY(meanScore)}
              r={isWeek ? 5.5 : 3}
              fill={MOOD_COLORS[roundMoodScore(meanScore)]}
              stroke={colors.primary}
              strokeWidth={isWeek ? 2 : 1.25}
            />
          ))}
          {labelledPoints.map(({ localDate, x }) => (
            <Text
              key={localDate}
              x={x}
              y={CHART_HEIGHT - 4}
              textAnchor="middle"
              fontFamily={FONTS.regular}
              fontSize={11}
              fill={colors.textMuted}
            >
              {formatDate(localDate, isWeek ? 'weekdayShort' : 'dayMonthShort')}
            </Text>
          ))}
        </Svg>
      )}
      {AXIS_SCORES.map((score) => (
        <View
          key={score}
          className="absolute"
          style={{ top: getScoreY(score) - AXIS_ICON_SIZE / 2 }}
        >
          <Mascot expression={score} size={AXIS_ICON_SIZE} />
        </View>
      ))}
    </View>
  );
}
