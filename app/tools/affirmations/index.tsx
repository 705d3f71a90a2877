import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { AffirmationBrowser } from '~/components/affirmations/AffirmationBrowser';
import { Button } from '~/components/common/Button';
import { LoadingState } from '~/components/common/LoadingState';
import { Screen } from '~/components/common/Screen';
import { useIsLoaded } from '~/hooks/useCollection';
import { customAffirmationStore, favoriteAffirmationStore } from '~/stores/affirmations';

export default function AffirmationsRoute() {
  const { t } = useTranslation();
  const areCustomLinesLoaded = useIsLoaded(customAffirmationStore);
  const areFavoritesLoaded = useIsLoaded(favoriteAffirmationStore);

  return (
    <Screen
      title={t('affirmations.title')}
      footer={
        <Button
          icon={PenLine}
          label={t('affirmations.write')}
          onPress={() => router.navigate('/tools/affirmations/edit')}
        />
      }
    >
      {areCustomLinesLoaded && areFavoritesLoaded ? <AffirmationBrowser /> : <LoadingState />}
    </Screen>
  );
}
