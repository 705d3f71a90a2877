import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/common/ListRow';
import { RegionSheet } from '~/components/crisis/RegionSheet';
import { findCrisisRegion } from '~/domain/crisisLines';
import { useRegionCode } from '~/hooks/useRegionCode';

export function RegionRow() {
  const { t } = useTranslation();
  const regionCode = useRegionCode();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Globe}
        title={t('settings.rows.region')}
        value={findCrisisRegion(regionCode)?.name ?? t('crisis.region.unlisted')}
        onPress={() => setIsOpen(true)}
      />
      <RegionSheet isOpen={isOpen} regionCode={regionCode} onClose={() => setIsOpen(false)} />
    </>
  );
}
