import { uniq } from 'es-toolkit/array/uniq';

import type { BuiltInFeeling } from './feelings';
import type { MoodEntry, MoodScore } from './mood';

export type NextStep =
  | 'support'
  | 'breathing'
  | 'grounding'
  | 'journal'
  | 'gratitude'
  | 'affirmations'
  | 'meditation'
  | 'focus'
  | 'goals';

const MAX_STEP_COUNT = 3;

/** In priority order. */
const FEELING_RULES: { step: NextStep; feelings: BuiltInFeeling[] }[] = [
  { step: 'support', feelings: ['hopeless'] },
  { step: 'breathing', feelings: ['anxious', 'stressed', 'angry', 'irritable'] },
  { step: 'grounding', feelings: ['anxious', 'overwhelmed', 'numb', 'restless'] },
  { step: 'journal', feelings: ['anxious', 'sad', 'grieving', 'unsure', 'angry'] },
  { step: 'affirmations', feelings: ['ashamed', 'lonely'] },
  { step: 'meditation', feelings: ['tired'] },
  { step: 'focus', feelings: ['distracted', 'focused'] },
  { step: 'gratitude', feelings: ['grateful', 'loved', 'proud'] },
  { step: 'goals', feelings: ['energetic', 'excited', 'hopeful'] },
];

const STEPS_BY_SCORE: Record<MoodScore, NextStep[]> = {
  1: ['grounding'],
  2: ['breathing', 'grounding', 'journal'],
  3: ['journal', 'breathing', 'meditation'],
  4: ['gratitude', 'goals', 'meditation'],
  5: ['gratitude', 'goals', 'focus'],
};

/** Returns three steps, the most relevant first. */
export function suggestNextSteps({
  score,
  feelings,
}: Pick<MoodEntry, 'score' | 'feelings'>): NextStep[] {
  const urgentSteps: NextStep[] = score === 1 ? ['support', 'breathing'] : [];
  const feelingSteps = FEELING_RULES.filter((rule) =>
    rule.feelings.some((feeling) => feelings.includes(feeling)),
  ).map((rule) => rule.step);
  return uniq([...urgentSteps, ...feelingSteps, ...STEPS_BY_SCORE[score]]).slice(0, MAX_STEP_COUNT);
}
