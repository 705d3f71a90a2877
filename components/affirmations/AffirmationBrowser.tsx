import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/common/Chip';
import { ChipScroller } from '~/components/common/ChipScroller';
import { AFFIRMATION_THEMES, type AffirmationFilter } from '~/domain/affirmations';
import { useRecords } from '~/hooks/useCollection';
import { customAffirmationStore } from '~/stores/affirmations';

import { AffirmationCarousel } from './AffirmationCarousel';

const FILTERS: AffirmationFilter[] = ['all', 'favorites', 'custom', ...AFFIRMATION_THEMES];

/** The filters and the carousel. Adding or deleting a custom line selects the `custom` filter. */
export function AffirmationBrowser() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AffirmationFilter>('all');
  const customCount = useRecords(customAffirmationStore).length;
  const [previousCustomCount, setPreviousCustomCount] = useState(customCount);
  if (customCount !== previousCustomCount) {
    setPreviousCustomCount(customCount);
    setFilter('custom');
  }

  return (
    <>
      <ChipScroller>
        {FILTERS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`affirmations.filters.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipScroller>
      {/* The key returns to the first card when the set of cards changes. */}
      <AffirmationCarousel key={`${filter}-${customCount}`} filter={filter} />
    </>
  );
}
