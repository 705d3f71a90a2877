import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import type { FeedItem } from '~/domain/partnerships';
import { useToday } from '~/hooks/useToday';
import { formatRelativeDate, formatRelativeInstant } from '~/utils/dateFormats';
import { joinDetails } from '~/utils/text';

import { formatEventTitle } from './partnerLabels';
import { EVENT_ICONS, EVENT_TONES } from './templateIcons';

interface FeedListProps {
  items: readonly FeedItem[];
  /** Names the partner who received each of the user's own events. */
  isRecipientShown?: boolean;
}

export function FeedList({ items, isRecipientShown = false }: FeedListProps) {
  const { t } = useTranslation();
  const today = useToday();

  function formatSubtitle({ partnership, event }: FeedItem): string {
    const { type, at, localDate, senderUid } = event.data;
    // The date of a partner in another time zone can be ahead of `today`.
    const date = localDate > today ? today : localDate;
    return joinDetails(
      // A count is the total of a date, and a queued one can arrive on a later date.
      type === 'countUpdate' ? formatRelativeDate(date, today) : formatRelativeInstant(at, today),
      isRecipientShown &&
        senderUid === partnership.ownUid &&
        t('together.feed.recipient', { name: partnership.partnerName }),
    );
  }

  return (
    <ListGroup>
      {items.length === 0 && (
        <RowContent
          icon={Hand}
          tone="primary"
          title={t('together.feed.emptyTitle')}
          subtitle={t('together.feed.emptyMessage')}
        />
      )}
      {items.map((item) => (
        <RowContent
          key={`${item.partnership.id}/${item.event.id}`}
          icon={EVENT_ICONS[item.event.data.templateId]}
          tone={EVENT_TONES[item.event.data.type]}
          title={formatEventTitle(item)}
          subtitle={formatSubtitle(item)}
        />
      ))}
    </ListGroup>
  );
}
