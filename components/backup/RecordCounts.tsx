import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import Smile from 'lucide-react-native/icons/smile';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import { formatNumber } from '~/utils/deviceLocale';

const CATEGORY_ICONS = {
  moodEntries: Smile,
  journalEntries: NotebookPen,
  habits: Repeat,
  habitLogs: CalendarCheck,
  goals: Target,
  photos: Image,
  assessmentResults: ClipboardList,
  chatMessages: MessageCircle,
  other: Layers,
};

type RecordCategory = keyof typeof CATEGORY_ICONS;
export type CategoryCounts = Partial<Record<RecordCategory, number>>;

const CATEGORIES = Object.keys(CATEGORY_ICONS) as RecordCategory[];

export function getRecordCategory(collectionName: string): RecordCategory {
  return CATEGORIES.find((category) => category === collectionName) ?? 'other';
}

interface RecordCountsProps {
  counts: CategoryCounts;
  subtitles?: Partial<Record<RecordCategory, string>>;
  unchangedCount?: number;
}

/** One row for each count above 0. */
export function RecordCounts({ counts, subtitles, unchangedCount = 0 }: RecordCountsProps) {
  const { t } = useTranslation();
  const rows = [
    ...CATEGORIES.map((category) => ({
      icon: CATEGORY_ICONS[category],
      title: t(`backup.categories.${category}`),
      subtitle: subtitles?.[category],
      count: counts[category] ?? 0,
    })),
    { icon: CheckCheck, title: t('backup.flow.unchanged'), count: unchangedCount },
  ].filter(({ count }) => count > 0);

  if (rows.length === 0) return null;
  return (
    <ListGroup>
      {rows.map(({ count, ...row }) => (
        <RowContent key={row.title} {...row}>
          <AppText variant="button" font="semibold" color="accent">
            {formatNumber(count)}
          </AppText>
        </RowContent>
      ))}
    </ListGroup>
  );
}
