import { t } from 'i18next';

import { isBuiltInFeeling } from '~/domain/feelings';
import type { MoodScore } from '~/domain/mood';

/** Returns the accessible name of `score`, such as "Low, 2 of 5". */
export function describeMoodScore(score: MoodScore): string {
  return t('mood.scoreDescription', { name: t(`mood.scores.${score}`), score });
}

export function formatFeeling(feeling: string): string {
  return isBuiltInFeeling(feeling) ? t(`mood.feelings.${feeling}`) : feeling;
}
