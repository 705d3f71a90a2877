import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import { Tag } from '~/components/common/Tag';
import type { FocusSession } from '~/domain/focusSessions';
import { useToday } from '~/hooks/useToday';
import { formatRelativeDate } from '~/utils/dateFormats';

export function FocusSessionCard({ session }: { session: FocusSession }) {
  const { t } = useTranslation();
  const today = useToday();
  const { minutes, completed, localDate } = session;
  const tone = completed ? 'success' : 'primary';

  return (
    <ListGroup>
      <RowContent
        icon={completed ? Check : Timer}
        tone={tone}
        title={t('timers.minutes', { minutes })}
        subtitle={formatRelativeDate(localDate, today)}
      >
        <Tag
          tone={tone}
          label={t(completed ? 'timers.history.completed' : 'timers.history.endedEarly')}
        />
      </RowContent>
    </ListGroup>
  );
}
