import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PressableScale } from '~/components/common/PressableScale';
import { formatFeeling } from '~/components/mood/moodLabels';
import { loadLibraryItems } from '~/domain/libraryContent';
import { suggestLibraryItem } from '~/domain/librarySuggestion';
import { useRecords } from '~/hooks/useCollection';
import { useToday } from '~/hooks/useToday';
import { moodEntryStore } from '~/stores/moodEntries';

import { ItemBanner } from './ItemBanner';

export function SuggestionCard() {
  const { t } = useTranslation();
  const today = useToday();
  const moodEntries = useRecords(moodEntryStore);
  const suggestion = suggestLibraryItem(loadLibraryItems(), moodEntries, today);
  if (!suggestion) return null;

  const { item, feeling } = suggestion;
  const label = feeling
    ? t('library.suggestion.feeling', { feeling: formatFeeling(feeling) })
    : t('library.suggestion.default');

  return (
    <PressableScale onPress={() => router.navigate(`/library/${item.id}`)}>
      <ItemBanner item={item} label={label} />
    </PressableScale>
  );
}
