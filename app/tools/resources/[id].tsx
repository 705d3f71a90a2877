import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { Screen } from '~/components/common/Screen';
import { ResourceArticle } from '~/components/resources/ResourceArticle';
import { isResourceId } from '~/components/resources/resourcePages';

export default function ResourceRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  if (!isResourceId(id)) return <MissingRecordScreen title={t('resources.title')} isLoaded />;
  return (
    <Screen title={t('resources.title')}>
      <ResourceArticle resourceId={id} />
    </Screen>
  );
}
