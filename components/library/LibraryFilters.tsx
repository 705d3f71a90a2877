import Bookmark from 'lucide-react-native/icons/bookmark';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/common/Chip';
import { ChipScroller } from '~/components/common/ChipScroller';
import { SearchField } from '~/components/common/SearchField';
import { LIBRARY_TOPICS, LIBRARY_TYPES } from '~/domain/library';
import type { LibraryCriteria } from '~/hooks/useLibraryResults';

interface LibraryFiltersProps {
  criteria: LibraryCriteria;
  onChange(criteria: LibraryCriteria): void;
}

export function LibraryFilters({ criteria, onChange }: LibraryFiltersProps) {
  const { t } = useTranslation();
  // A selected topic is shown alone, so it cannot be scrolled out of view.
  const visibleTopics = criteria.topic ? [criteria.topic] : LIBRARY_TOPICS;

  return (
    <View className="gap-2">
      <SearchField
        label={t('library.search')}
        value={criteria.query}
        onChangeText={(query) => onChange({ ...criteria, query })}
      />
      <View>
        <ChipScroller>
          {[undefined, ...LIBRARY_TYPES].map((type) => (
            <Chip
              key={type ?? 'all'}
              role="radio"
              label={t(`library.filters.${type ?? 'all'}`)}
              isSelected={type === criteria.type}
              onPress={() => onChange({ ...criteria, type })}
            />
          ))}
        </ChipScroller>
        <ChipScroller key={criteria.topic}>
          <Chip
            role="checkbox"
            icon={Bookmark}
            label={t('library.filters.saved')}
            isSelected={criteria.isBookmarkedOnly}
            onPress={() => onChange({ ...criteria, isBookmarkedOnly: !criteria.isBookmarkedOnly })}
          />
          {visibleTopics.map((topic) => {
            const isSelected = topic === criteria.topic;
            return (
              <Chip
                key={topic}
                role="checkbox"
                icon={isSelected ? X : undefined}
                label={t(`library.topics.${topic}`)}
                isSelected={isSelected}
                onPress={() => onChange({ ...criteria, topic: isSelected ? undefined : topic })}
              />
            );
          })}
        </ChipScroller>
      </View>
    </View>
  );
}
