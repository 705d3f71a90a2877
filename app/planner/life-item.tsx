import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { LifeItemForm } from '~/components/planner/LifeItemForm';
import { LIFE_AREAS } from '~/domain/planner';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { lifeItemStore } from '~/stores/planner';

export default function LifeItemRoute() {
  const { t } = useTranslation();
  const { id, area } = useLocalSearchParams<{ id?: string; area?: string }>();
  const item = useRecord(lifeItemStore, id);
  const isLoaded = useIsLoaded(lifeItemStore);
  const defaultArea = LIFE_AREAS.find((lifeArea) => lifeArea === area) ?? 'health';

  if (!isLoaded || (id && !item))
    return <MissingRecordScreen title={t('planner.lifeMap.title')} isLoaded={isLoaded} />;
  return <LifeItemForm key={id} item={item} defaultArea={defaultArea} />;
}
