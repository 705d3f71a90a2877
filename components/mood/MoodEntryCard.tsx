import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { Mascot } from '~/components/common/Mascot';
import { Tag } from '~/components/common/Tag';
import { getMoodLocalTime, type MoodEntry } from '~/domain/mood';
import { formatTime } from '~/utils/dateFormats';

import { formatFeeling } from './moodLabels';

export const MoodEntryCard = memo(function MoodEntryCard({ entry }: { entry: MoodEntry }) {
  const { t } = useTranslation();

  return (
    <Card
      variant="record"
      className="gap-2"
      onPress={() => router.navigate({ pathname: '/mood/edit', params: { id: entry.id } })}
    >
      <View className="-my-1 flex-row items-center gap-3">
        <Mascot expression={entry.score} size={48} />
        <View className="flex-1">
          <AppText variant="button">{t(`mood.scores.${entry.score}`)}</AppText>
          <AppText variant="secondary" color="textMuted">
            {formatTime(getMoodLocalTime(entry))}
          </AppText>
        </View>
        <AppIcon icon={Pencil} color="textMuted" size={16} />
      </View>
      {entry.note ? <AppText font="serif">{entry.note}</AppText> : null}
      {entry.feelings.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {entry.feelings.map((feeling) => (
            <Tag key={feeling} label={formatFeeling(feeling)} />
          ))}
        </View>
      )}
    </Card>
  );
});
