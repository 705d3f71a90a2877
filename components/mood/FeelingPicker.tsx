import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/common/Chip';
import { listSuggestedFeelings } from '~/domain/feelings';
import type { MoodScore } from '~/domain/mood';

import { FeelingChips, type FeelingSelection } from './FeelingChips';
import { FeelingSheet } from './FeelingSheet';

export function FeelingPicker({ score, ...selection }: FeelingSelection & { score: MoodScore }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <FeelingChips
      feelings={listSuggestedFeelings(score, selection.selectedFeelings)}
      {...selection}
    >
      <Chip role="button" label={t('mood.checkIn.more')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <FeelingSheet {...selection} onClose={() => setIsSheetOpen(false)} />}
    </FeelingChips>
  );
}
