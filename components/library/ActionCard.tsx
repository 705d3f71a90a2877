import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import type { LibraryAction } from '~/domain/library';

interface ActionCardProps {
  action: LibraryAction;
  /** Identifies the action to the habit and goal editors. */
  sourceId: string;
}

export function ActionCard({ action: { title, detail }, sourceId }: ActionCardProps) {
  const { t } = useTranslation();

  return (
    <Card variant="record" className="gap-1">
      <AppText variant="button">{title}</AppText>
      <AppText color="textMuted">{detail}</AppText>
      <View className="mt-2 flex-row flex-wrap gap-2.5">
        <Button
          variant="outlined"
          size="compact"
          className="grow"
          label={t('library.item.makeHabit')}
          accessibilityLabel={t('library.item.makeHabitFrom', { title })}
          onPress={() => router.navigate({ pathname: '/habits/edit', params: { sourceId } })}
        />
        <Button
          variant="outlined"
          size="compact"
          className="grow"
          label={t('library.item.makeGoal')}
          accessibilityLabel={t('library.item.makeGoalFrom', { title })}
          onPress={() => router.navigate({ pathname: '/goals/edit', params: { sourceId } })}
        />
      </View>
    </Card>
  );
}
