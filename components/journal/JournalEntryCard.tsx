import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { Mascot } from '~/components/common/Mascot';
import { Tag } from '~/components/common/Tag';
import type { JournalEntry } from '~/domain/journal';
import { createExcerpt } from '~/domain/journalSearch';
import { useMoodEntries } from '~/hooks/useMoodEntries';
import { formatDate } from '~/utils/dateFormats';

interface JournalEntryCardProps {
  entry: JournalEntry;
  /** The excerpt starts near its first match. */
  query: string;
}

export const JournalEntryCard = memo(function JournalEntryCard({
  entry,
  query,
}: JournalEntryCardProps) {
  const { t } = useTranslation();
  const { id, localDate, title, bodyHtml, tags } = entry;
  const moodScore = useMoodEntries(localDate, localDate).at(-1)?.score;
  const excerpt = createExcerpt(bodyHtml, query);

  return (
    <Card
      variant="record"
      className="gap-1"
      onPress={() => router.navigate({ pathname: '/journal/edit', params: { id } })}
    >
      <View className="flex-row gap-3">
        <View className="flex-1 justify-center">
          <AppText variant="secondary" color="textMuted">
            {formatDate(localDate, 'weekdayDayMonth')}
          </AppText>
          {title ? (
            <AppText variant="button" numberOfLines={3}>
              {title}
            </AppText>
          ) : null}
        </View>
        {moodScore && (
          <View
            role="img"
            aria-label={t('journal.cardMood', { name: t(`mood.scores.${moodScore}`) })}
            className="-mr-1 -mt-2"
          >
            <Mascot expression={moodScore} size={42} />
          </View>
        )}
      </View>
      {excerpt ? (
        <AppText font="serif" numberOfLines={3}>
          {excerpt}
        </AppText>
      ) : null}
      {tags.length > 0 && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
      )}
    </Card>
  );
});
