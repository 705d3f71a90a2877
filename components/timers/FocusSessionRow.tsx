import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { RowContent } from '~/components/common/RowContent';
import type { FocusSession } from '~/domain/focusSessions';
import { useToday } from '~/hooks/useToday';
import { formatRelativeDate } from '~/utils/dateFormats';

const OUTCOME_BADGES = {
  completed: { icon: Check, tone: 'success' },
  endedEarly: { icon: Timer, tone: 'primary' },
} as const;

export function FocusSessionRow({ session }: { session: FocusSession }) {
  const { t } = useTranslation();
  const date = formatRelativeDate(session.localDate, useToday());
  const outcome = session.completed ? 'completed' : 'endedEarly';

  return (
    <RowContent
      {...OUTCOME_BADGES[outcome]}
      title={t('timers.minutes', { minutes: session.minutes })}
      subtitle={t(`timers.history.${outcome}`, { date })}
    />
  );
}
