import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimePickerTrigger } from '~/components/common/DateTimePickerTrigger';
import { TextLink } from '~/components/common/TextLink';
import { createMoodTimestamp, getMoodLocalTime, type MoodTimestamp } from '~/domain/mood';
import { useCurrentTime, useToday } from '~/hooks/useToday';
import { formatRelativeDate, formatTime } from '~/utils/dateFormats';
import { toInstant, toLocalDate, toLocalTime } from '~/utils/dates';
import { showToast } from '~/utils/toast';

interface MoodTimestampFieldProps {
  /** Without a timestamp, the field follows the clock. */
  timestamp: MoodTimestamp | undefined;
  onChange(timestamp: MoodTimestamp): void;
}

export function MoodTimestampField({ timestamp, onChange }: MoodTimestampFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const currentTime = useCurrentTime();
  const localDate = timestamp?.localDate ?? today;
  const localTime = timestamp ? getMoodLocalTime(timestamp) : currentTime;
  const pickerValue = toInstant(localDate, localTime);
  const dateLabel = formatRelativeDate(localDate, today);
  const timeLabel = formatTime(localTime);

  function handleChange(instant: Date) {
    const now = new Date();
    const isInFuture = instant > now;
    if (isInFuture) showToast(t('mood.checkIn.futureTime'), 'info');
    onChange(createMoodTimestamp(isInFuture ? now : instant));
  }

  return (
    <View className="-my-2 flex-row flex-wrap gap-x-5">
      <DateTimePickerTrigger
        mode="date"
        title={t('mood.checkIn.dateTitle')}
        value={pickerValue}
        maximumDate={toInstant(today, '23:59')}
        onChange={(date) => handleChange(toInstant(toLocalDate(date), localTime))}
        renderTrigger={(openPicker) => (
          <TextLink
            icon={Calendar}
            label={dateLabel}
            accessibilityLabel={t('mood.checkIn.changeDate', { date: dateLabel })}
            onPress={openPicker}
          />
        )}
      />
      <DateTimePickerTrigger
        mode="time"
        title={t('mood.checkIn.timeTitle')}
        value={pickerValue}
        onChange={(time) => handleChange(toInstant(localDate, toLocalTime(time)))}
        renderTrigger={(openPicker) => (
          <TextLink
            icon={Clock}
            label={timeLabel}
            accessibilityLabel={t('mood.checkIn.changeTime', { time: timeLabel })}
            onPress={openPicker}
          />
        )}
      />
    </View>
  );
}
