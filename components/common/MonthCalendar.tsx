import { addMonths } from 'date-fns/addMonths';
import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { useToday } from '~/hooks/useToday';
import { formatMonth, formatWeekday } from '~/utils/dateFormats';
import { getMonthKey, toInstant, toLocalDate, type LocalDate } from '~/utils/dates';
import { getFirstWeekday, listWeekdays } from '~/utils/deviceLocale';

import { AppText } from './AppText';
import { Card } from './Card';
import { PeriodStepper } from './PeriodStepper';

type DayRenderer = (localDate: LocalDate) => ReactNode;

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library memoises its day cells, so a changed renderer reaches them only through context.
const DayRendererContext = createContext<DayRenderer>(() => null);

function DayCell({ date }: { date?: DateData }) {
  const renderDay = use(DayRendererContext);
  return date ? renderDay(date.dateString) : null;
}

function WeekdayHeader() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {listWeekdays().map((weekday) => (
        <AppText
          key={weekday}
          variant="secondary"
          color="textMuted"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          className="flex-1 text-center"
        >
          {formatWeekday(weekday, 'weekdayNarrow')}
        </AppText>
      ))}
    </View>
  );
}

interface MonthCalendarProps {
  /** Returns a CalendarDay. */
  renderDay: DayRenderer;
  legend?: ReactNode;
}

export function MonthCalendar({ renderDay, legend }: MonthCalendarProps) {
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const firstDate = toLocalDate(addMonths(toInstant(`${getMonthKey(today)}-01`), monthOffset));

  return (
    <Card>
      <PeriodStepper
        unit="month"
        title={formatMonth(firstDate, today)}
        isCurrentPeriod={monthOffset === 0}
        onStep={(offset) => setMonthOffset(monthOffset + offset)}
      />
      <View className="-mx-3">
        <DayRendererContext value={renderDay}>
          <Calendar
            initialDate={firstDate}
            firstDay={getFirstWeekday()}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={DayCell}
            theme={CALENDAR_THEME}
          />
        </DayRendererContext>
      </View>
      {legend}
    </Card>
  );
}
