import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { Card } from '~/components/common/Card';
import { PeriodStepper } from '~/components/common/PeriodStepper';
import { FONTS, MOOD_COLORS } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import { roundMoodScore } from '~/domain/mood';
import { calculateDailyMeans } from '~/domain/moodStatistics';
import { useMoodEntries } from '~/hooks/useMoodEntries';
import { useToday } from '~/hooks/useToday';
import { formatDate } from '~/utils/dateFormats';
import { toInstant, toLocalDate } from '~/utils/dates';

import { MoodChartSummary } from './MoodChartSummary';
import { MoodLegend } from './MoodLegend';

const LABEL_WIDTH = 32;
const CELL = { width: 9.2, height: 14, size: 8 };
const GRID_WIDTH = LABEL_WIDTH + 31 * CELL.width;
const GRID_HEIGHT = 12 * CELL.height;

/** One square for each date of a year, in twelve rows. */
export function MoodYearCard() {
  const colors = useColors();
  const currentYear = toInstant(useToday()).getFullYear();
  const [yearOffset, setYearOffset] = useState(0);
  const year = currentYear + yearOffset;
  const dailyMeans = calculateDailyMeans(useMoodEntries(`${year}-01-01`, `${year}-12-31`));

  function renderCell(monthIndex: number, dayIndex: number) {
    const meanScore = dailyMeans.get(toLocalDate(new Date(year, monthIndex, dayIndex + 1)));
    return (
      <Rect
        key={dayIndex}
        x={LABEL_WIDTH + dayIndex * CELL.width}
        y={monthIndex * CELL.height + 2}
        width={CELL.size}
        height={CELL.size}
        rx={2.5}
        fill={meanScore ? MOOD_COLORS[roundMoodScore(meanScore)] : colors.background}
      />
    );
  }

  return (
    <Card>
      <PeriodStepper
        unit="year"
        title={String(year)}
        isCurrentPeriod={yearOffset === 0}
        onStep={(offset) => setYearOffset(yearOffset + offset)}
      />
      <View aria-hidden style={{ aspectRatio: GRID_WIDTH / GRID_HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          {range(12).map((monthIndex) => {
            const monthStart = new Date(year, monthIndex, 1);
            return (
              <G key={monthIndex}>
                <Text
                  y={monthIndex * CELL.height + 10}
                  fontFamily={FONTS.regular}
                  fontSize={10.5}
                  fill={colors.textMuted}
                >
                  {formatDate(toLocalDate(monthStart), 'monthShort')}
                </Text>
                {range(getDaysInMonth(monthStart)).map((index) => renderCell(monthIndex, index))}
              </G>
            );
          })}
        </Svg>
      </View>
      <MoodLegend />
      <MoodChartSummary dailyMeans={dailyMeans} />
    </Card>
  );
}
