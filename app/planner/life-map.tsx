import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { LoadingState } from '~/components/common/LoadingState';
import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { LifeAreaCard } from '~/components/planner/LifeAreaCard';
import { LifeItemSheet } from '~/components/planner/LifeItemSheet';
import { LIFE_AREA_BADGES } from '~/components/planner/lifeMapBadges';
import { LIFE_AREAS, type LifeItem } from '~/domain/planner';
import { useIsEmpty, useIsLoaded } from '~/hooks/useCollection';
import { lifeItemStore } from '~/stores/planner';

const openEditor = () => router.navigate('/planner/life-item');

export default function LifeMapRoute() {
  const { t } = useTranslation();
  const isLoaded = useIsLoaded(lifeItemStore);
  const isEmpty = useIsEmpty(lifeItemStore);
  const [selectedItem, setSelectedItem] = useState<LifeItem>();

  return (
    <Screen
      title={t('planner.lifeMap.title')}
      floatingAction={
        isEmpty ? undefined : { label: t('planner.lifeMap.new'), icon: Plus, onPress: openEditor }
      }
    >
      <UnreadableDataNotice />
      {isEmpty ? (
        <PageState
          badges={[LIFE_AREA_BADGES.health, LIFE_AREA_BADGES.meaning, LIFE_AREA_BADGES.home]}
          title={t('planner.lifeMap.empty.title')}
          message={t('planner.lifeMap.empty.message')}
          action={{ label: t('planner.lifeMap.empty.action'), onPress: openEditor }}
        />
      ) : (
        <AppText color="textMuted">{t('planner.lifeMap.intro')}</AppText>
      )}
      {!isLoaded && <LoadingState />}
      {LIFE_AREAS.map((area) => (
        <LifeAreaCard key={area} area={area} onSelect={setSelectedItem} />
      ))}
      {selectedItem && (
        <LifeItemSheet item={selectedItem} onClose={() => setSelectedItem(undefined)} />
      )}
    </Screen>
  );
}
