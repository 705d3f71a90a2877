import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Mascot } from '~/components/common/Mascot';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { Screen } from '~/components/common/Screen';
import { MoodRangeSection } from '~/components/mood/MoodRangeSection';
import { NextSteps } from '~/components/mood/NextSteps';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';
import { moodEntryStore } from '~/stores/moodEntries';
import { navigateBack } from '~/utils/navigation';

export default function MoodSavedRoute() {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const entry = useRecord(moodEntryStore, id);
  const isLoaded = useIsLoaded(moodEntryStore);

  if (!entry) return <MissingRecordScreen title={t('common.tabs.mood')} isLoaded={isLoaded} />;
  return (
    <Screen
      title={t('mood.saved.header')}
      exit="close"
      footer={<Button label={t('common.done')} variant="outlined" onPress={navigateBack} />}
    >
      <View className="flex-row items-center gap-3">
        {!isTextLarge && <Mascot expression={entry.score <= 3 ? 'resting' : 'default'} size={84} />}
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {t('mood.saved.title')}
          </AppText>
          <AppText color="textMuted">{t(`mood.saved.messages.${entry.score}`)}</AppText>
        </View>
      </View>
      <NextSteps entry={entry} />
      <MoodRangeSection title={t('mood.saved.pattern')} ranges={['week', 'month']} />
    </Screen>
  );
}
