import { noop } from 'es-toolkit/function/noop';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '~/components/common/DateTimeRow';
import { useNotificationPermission } from '~/hooks/useNotificationPermission';
import type { LocalTime } from '~/utils/dates';

interface ReminderTimeRowProps {
  title: string;
  value: LocalTime | undefined;
  onChange(time: LocalTime | undefined): void;
}

/** Edits a reminder time, and asks for notification permission when one is set. */
export function ReminderTimeRow({ title, value, onChange }: ReminderTimeRowProps) {
  const { t } = useTranslation();
  const { permission, areRemindersOff, requestPermission } = useNotificationPermission();
  const isOff = value !== undefined && areRemindersOff;

  function handleChange(time: LocalTime) {
    onChange(time);
    // After a failed request the reminder is marked off, as after a refusal.
    if (permission === 'requestable') requestPermission().catch(noop);
  }

  return (
    <DateTimeRow
      mode="time"
      icon={isOff ? BellOff : Bell}
      title={title}
      subtitle={isOff ? t('reminders.off') : undefined}
      value={value}
      onChange={handleChange}
      onClear={() => onChange(undefined)}
    />
  );
}
