import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/components/common/ListGroup';
import { ListRow } from '~/components/common/ListRow';
import { Mascot } from '~/components/common/Mascot';
import { formatFeeling } from '~/components/mood/moodLabels';
import { getMoodLocalTime, type MoodEntry } from '~/domain/mood';
import { useToday } from '~/hooks/useToday';
import { formatRelativeDateTime } from '~/utils/dateFormats';
import { joinDetails } from '~/utils/text';

const MAX_FEELING_COUNT = 2;

export function LastMoodCard({ entry }: { entry: MoodEntry }) {
  const { t } = useTranslation();
  const today = useToday();
  const dateTime = formatRelativeDateTime(entry.localDate, getMoodLocalTime(entry), today);
  const feelings = entry.feelings.slice(0, MAX_FEELING_COUNT).map(formatFeeling).join(', ');

  return (
    <ListGroup>
      <ListRow
        leading={<Mascot expression={entry.score} size={40} />}
        title={t('today.lastCheckIn', { score: t(`mood.scores.${entry.score}`) })}
        subtitle={joinDetails(dateTime, feelings)}
        onPress={() => router.navigate(`/mood/day/${entry.localDate}`)}
      />
    </ListGroup>
  );
}
