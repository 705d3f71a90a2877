import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '~/components/common/GroupLabel';
import { LinkRow } from '~/components/common/LinkRow';
import { ListGroup } from '~/components/common/ListGroup';
import { formatSchedule } from '~/components/habits/habitLabels';
import type { Reminder } from '~/domain/reminders';
import { useNotificationPermission } from '~/hooks/useNotificationPermission';
import { formatTime } from '~/utils/dateFormats';
import { joinDetails } from '~/utils/text';

const EMPTY_ROWS = {
  habit: { icon: Repeat, href: '/habits' },
  goal: { icon: Target, href: '/goals' },
} as const;

interface ReminderGroupProps {
  kind: keyof typeof EMPTY_ROWS;
  reminders: readonly Reminder[];
}

/** Lists those of `reminders` that have `kind`. */
export function ReminderGroup({ kind, reminders }: ReminderGroupProps) {
  const { t } = useTranslation();
  const { areRemindersOff } = useNotificationPermission();
  const groupReminders = reminders.filter((reminder) => reminder.kind === kind);

  return (
    <>
      <GroupLabel title={t(`reminders.groups.${kind}`)} />
      <ListGroup>
        {groupReminders.map(({ route, title = '', days, time }) => (
          <LinkRow
            key={route}
            icon={areRemindersOff ? BellOff : Bell}
            title={title}
            subtitle={joinDetails(areRemindersOff && t('reminders.off'), formatSchedule(days))}
            value={formatTime(time)}
            href={route}
          />
        ))}
        {groupReminders.length === 0 && (
          <LinkRow
            {...EMPTY_ROWS[kind]}
            title={t(`reminders.empty.${kind}.title`)}
            subtitle={t(`reminders.empty.${kind}.subtitle`)}
          />
        )}
      </ListGroup>
    </>
  );
}
