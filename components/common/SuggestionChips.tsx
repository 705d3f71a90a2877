import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from './Chip';
import { GroupLabel } from './GroupLabel';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  onSelect(suggestion: string): void;
}

/** Texts that fill a field. Renders nothing without `suggestions`. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps) {
  const { t } = useTranslation();

  if (suggestions.length === 0) return null;
  return (
    <>
      <GroupLabel title={t('common.suggestions')} />
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {suggestions.map((text) => (
          <Chip key={text} role="button" label={text} onPress={() => onSelect(text)} />
        ))}
      </View>
    </>
  );
}
