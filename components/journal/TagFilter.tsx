import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/common/Chip';
import { ChipScroller } from '~/components/common/ChipScroller';

interface TagFilterProps {
  tags: string[];
  selectedTag: string | undefined;
  onSelect(tag: string | undefined): void;
}

export function TagFilter({ tags, selectedTag, onSelect }: TagFilterProps) {
  const { t } = useTranslation();

  return (
    <ChipScroller>
      <Chip
        role="radio"
        label={t('journal.allTags')}
        isSelected={selectedTag === undefined}
        onPress={() => onSelect(undefined)}
      />
      {tags.map((tag) => (
        <Chip
          key={tag}
          role="radio"
          label={tag}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag)}
        />
      ))}
    </ChipScroller>
  );
}
