import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '~/components/common/PressableScale';
import { useColors } from '~/context/ThemeContext';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useRecord } from '~/hooks/useCollection';
import { favoriteAffirmationStore, toggleFavoriteAffirmation } from '~/stores/affirmations';
import { playImpactHaptic } from '~/utils/haptics';

export function FavoriteToggle({ affirmationId }: { affirmationId: string }) {
  const { t } = useTranslation();
  const { onMood } = useColors();
  const isFavorite = useRecord(favoriteAffirmationStore, affirmationId) !== undefined;
  const toggle = useAsyncAction(() =>
    toggleFavoriteAffirmation(affirmationId).then(playImpactHaptic),
  );

  return (
    <PressableScale
      role="checkbox"
      aria-label={t('affirmations.favorite')}
      aria-checked={isFavorite}
      onPress={toggle.run}
      className="h-11 w-11 items-center justify-center rounded-full bg-onPrimary"
    >
      <View aria-hidden>
        <Heart size={22} color={onMood} fill={isFavorite ? onMood : 'none'} />
      </View>
    </PressableScale>
  );
}
