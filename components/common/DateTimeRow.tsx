import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '~/hooks/useToday';
import { formatRelativeDate, formatTime } from '~/utils/dateFormats';
import { toInstant, toLocalDate, toLocalTime, type LocalDate } from '~/utils/dates';

import { DateTimePickerTrigger } from './DateTimePickerTrigger';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';

const DEFAULT_TIME = '09:00';

const MODES = {
  date: {
    icon: Calendar,
    formatValue: formatRelativeDate,
    toPickerValue: (value: string | undefined, today: LocalDate) => toInstant(value ?? today),
    fromPickerValue: toLocalDate,
  },
  time: {
    icon: Clock,
    formatValue: formatTime,
    toPickerValue: (value: string | undefined, today: LocalDate) =>
      toInstant(today, value ?? DEFAULT_TIME),
    fromPickerValue: toLocalTime,
  },
};

interface DateTimeRowProps extends RowContentProps {
  mode: keyof typeof MODES;
  /** A LocalDate or a LocalTime, according to `mode`. */
  value: string | undefined;
  onChange(value: string): void;
  /** Adds a button that removes the value. */
  onClear?(): void;
}

/** A ListGroup row that edits a date or a time with the platform's picker. */
export function DateTimeRow({ mode, value, onChange, onClear, ...content }: DateTimeRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { icon, formatValue, toPickerValue, fromPickerValue } = MODES[mode];
  const isClearable = value !== undefined && onClear !== undefined;

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <DateTimePickerTrigger
          mode={mode}
          title={content.title}
          value={toPickerValue(value, today)}
          onChange={(date) => onChange(fromPickerValue(date))}
          renderTrigger={(openPicker) => (
            <ListRow
              icon={icon}
              {...content}
              value={value ? formatValue(value, today) : t('common.notSet')}
              trailingIcon={isClearable ? null : undefined}
              onPress={openPicker}
            />
          )}
        />
      </View>
      {isClearable && (
        <IconButton
          icon={X}
          color="textMuted"
          label={t('common.clearValue', { name: content.title })}
          onPress={onClear}
          className="-mr-3"
        />
      )}
    </View>
  );
}
