import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '~/components/common/Tag';

/** Renders nothing for a streak that is 0 or unknown. */
export function StreakTag({ streak }: { streak: number | undefined }) {
  const { t } = useTranslation();

  if (!streak) return null;
  return (
    <View accessible role="img" aria-label={t('habits.streak', { count: streak })}>
      <Tag icon={Flame} tone="warning" label={String(streak)} />
    </View>
  );
}
