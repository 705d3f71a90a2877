import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '~/components/common/ChoiceRow';
import { ListGroup } from '~/components/common/ListGroup';
import { SearchField } from '~/components/common/SearchField';
import { Sheet } from '~/components/common/Sheet';
import { listCrisisRegions, UNLISTED_REGION_CODE } from '~/domain/crisisLines';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { profileStore } from '~/stores/profile';
import { createSearchMatcher, normalizeForSearch } from '~/utils/text';

interface RegionSheetProps {
  isOpen: boolean;
  regionCode: string;
  /** Called at once, before the choice is saved. */
  onSelect?(regionCode: string): void;
  onClose(): void;
}

export function RegionSheet({ isOpen, regionCode, onSelect, onClose }: RegionSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const regionChange = useAsyncAction((region: string) => profileStore.updateValue({ region }));

  const matchesQuery = createSearchMatcher(query);
  const regions = [
    ...listCrisisRegions().filter(({ name }) => matchesQuery(normalizeForSearch(name))),
    { code: UNLISTED_REGION_CODE, name: t('crisis.region.unlisted') },
  ];

  function handleSelect(code: string) {
    onSelect?.(code);
    onClose();
    setQuery('');
    void regionChange.run(code);
  }

  return (
    <Sheet isOpen={isOpen} title={t('crisis.region.title')} onClose={onClose}>
      <SearchField label={t('crisis.region.search')} value={query} onChangeText={setQuery} />
      <ListGroup>
        {regions.map(({ code, name }) => (
          <ChoiceRow
            key={code}
            role="radio"
            title={name}
            isSelected={code === regionCode}
            onPress={() => handleSelect(code)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
