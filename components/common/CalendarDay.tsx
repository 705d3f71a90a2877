import { View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, type ColorName } from '~/constants/theme';
import { useToday } from '~/hooks/useToday';
import { formatDate } from '~/utils/dateFormats';
import type { LocalDate } from '~/utils/dates';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface CalendarDayProps {
  localDate: LocalDate;
  /** What the fill means, for screen readers. */
  statusLabel: string;
  fillColor?: string;
  textColor?: ColorName;
  onPress(): void;
}

/** One rounded square of a MonthCalendar. Today is outlined and future dates are disabled. */
export function CalendarDay({
  localDate,
  statusLabel,
  fillColor,
  textColor,
  onPress,
}: CalendarDayProps) {
  const today = useToday();

  return (
    <PressableScale
      aria-label={`${formatDate(localDate, 'weekdayDayMonth')}, ${statusLabel}`}
      disabled={localDate > today}
      onPress={onPress}
      className="w-full p-[3px]"
    >
      <View
        className={`min-h-[38px] items-center justify-center rounded-xl border-2 ${localDate === today ? 'border-accent' : 'border-transparent'}`}
        style={{ backgroundColor: fillColor }}
      >
        <AppText
          variant="secondary"
          color={textColor}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {Number(localDate.slice(8))}
        </AppText>
      </View>
    </PressableScale>
  );
}
