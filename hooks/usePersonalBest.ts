import { useTranslation } from 'react-i18next';

import type { PersonalBestId } from '~/domain/personalBests';
import { personalBestStore, recordGameScore } from '~/stores/personalBests';
import { showToast } from '~/utils/toast';

import { useAsyncAction } from './useAsyncAction';
import { useRecord } from './useCollection';

export function usePersonalBest(id: PersonalBestId) {
  const { t } = useTranslation();
  const bestScore = useRecord(personalBestStore, id)?.score;
  const recording = useAsyncAction(
    (score: number) => recordGameScore(id, score),
    () => showToast(t('games.saveFailed'), 'danger'),
  );

  return { bestScoreLabel: String(bestScore ?? t('games.noBest')), recordScore: recording.run };
}
