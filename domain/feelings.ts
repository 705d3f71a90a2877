import { uniq } from 'es-toolkit/array/uniq';

import { collapseWhitespace } from '~/utils/text';

import type { MoodScore } from './mood';

export const MAX_FEELING_LENGTH = 30;

const FEELINGS_BY_SCORE = {
  1: [
    'sad',
    'hopeless',
    'overwhelmed',
    'anxious',
    'numb',
    'lonely',
    'angry',
    'ashamed',
    'grieving',
  ],
  2: ['anxious', 'tired', 'sad', 'stressed', 'lonely', 'irritable', 'numb', 'overwhelmed'],
  3: ['steady', 'calm', 'tired', 'unsure', 'restless', 'bored', 'distracted', 'stressed'],
  4: ['calm', 'content', 'grateful', 'hopeful', 'rested', 'connected', 'focused', 'happy'],
  5: ['happy', 'grateful', 'excited', 'proud', 'energetic', 'loved', 'connected', 'hopeful'],
} as const;

export type BuiltInFeeling = (typeof FEELINGS_BY_SCORE)[MoodScore][number];

export const BUILT_IN_FEELINGS: readonly string[] = uniq(Object.values(FEELINGS_BY_SCORE).flat());

export function isBuiltInFeeling(feeling: string): feeling is BuiltInFeeling {
  return BUILT_IN_FEELINGS.includes(feeling);
}

/** Returns the feelings that fit `score`, followed by the other `selectedFeelings`. */
export function listSuggestedFeelings(score: MoodScore, selectedFeelings: string[]): string[] {
  return uniq([...FEELINGS_BY_SCORE[score], ...selectedFeelings]);
}

/** Normalises a typed label, so that "Calm " and "calm" are one feeling. */
export function normalizeFeeling(label: string): string {
  return collapseWhitespace(label).toLowerCase();
}
