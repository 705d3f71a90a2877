import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AffirmationForm } from '~/components/affirmations/AffirmationForm';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { useLastDefined } from '~/hooks/useLastDefined';
import { customAffirmationStore } from '~/stores/affirmations';

export default function EditAffirmationRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const affirmation = useLastDefined(useRecord(customAffirmationStore, id));
  const isLoaded = useIsLoaded(customAffirmationStore);

  if (id && !affirmation)
    return <MissingRecordScreen title={t('affirmations.title')} isLoaded={isLoaded} />;
  return <AffirmationForm affirmation={affirmation} />;
}
