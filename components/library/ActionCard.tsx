import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import type { LibraryAction } from '~/domain/library';

const EDITORS = [
  { labelKey: 'makeHabit', pathname: '/habits/edit' },
  { labelKey: 'makeGoal', pathname: '/goals/edit' },
] as const;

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
        {EDITORS.map(({ labelKey, pathname }) => (
          <Button
            key={pathname}
            variant="outlined"
            size="compact"
            className="grow"
            label={t(`library.item.${labelKey}`)}
            accessibilityLabel={t(`library.item.${labelKey}From`, { title })}
            onPress={() => router.navigate({ pathname, params: { sourceId } })}
          />
        ))}
      </View>
    </Card>
  );
}
