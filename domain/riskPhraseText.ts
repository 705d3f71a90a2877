import { normalizeForSearch } from '~/utils/text';

/** Variants by the spelling that the phrase lists use. Apostrophes are already removed. */
const SPELLING_VARIANTS = {
  anymore: ['any more', 'any longer'],
  cant: ['cannot', 'can not', 'can no longer'],
  didnt: ['did not'],
  doesnt: ['does not'],
  dont: ['do not', 'dnt'],
  dying: ['dieing'],
  everyone: ['everybody'],
  'going to': ['gonna', 'gunna', 'finna'],
  goodbye: ['good bye'],
  id: ['i would'],
  ill: ['i will'],
  im: ['i am'],
  isnt: ['is not'],
  myself: ['my self', 'my own self', 'meself', 'mysef', 'myslef'],
  nobody: ['no one', 'noone', 'no body'],
  someone: ['somebody'],
  'want to': ['wanna', 'wana', 'want 2', 'wanna to'],
  wasnt: ['was not', 'were not', 'werent'],
  wont: ['will not'],
  wouldnt: ['would not'],
};

/** Words that can interrupt a phrase without changing its meaning. */
const FILLER_WORDS = [
  ...['actually', 'already', 'also', 'always', 'constantly', 'even', 'finally', 'genuinely'],
  ...['honestly', 'just', 'kinda', 'literally', 'probably', 'really', 'seriously', 'simply'],
  ...['still', 'truly', 'damn', 'fking', 'freaking', 'fucken', 'fuckin', 'fucking', 'goddamn'],
];

const SPELLINGS_BY_VARIANT = new Map(
  Object.entries(SPELLING_VARIANTS).flatMap(([spelling, variants]) =>
    variants.map((variant) => [variant, spelling] as const),
  ),
);

/** Returns a global expression that matches any of `patterns` as whole words. */
export function compilePhrases(patterns: readonly string[]): RegExp {
  return new RegExp(` (${patterns.join('|')})(?= )`, 'g');
}

const SPELLING_VARIANT = compilePhrases([...SPELLINGS_BY_VARIANT.keys()]);
const FILLER_WORD = compilePhrases(FILLER_WORDS);

/**
 * Reduces `text` to lower-case words with one space on each side. Punctuation that ends a clause,
 * and the end of the text, become the word ";". "I don’t wanna, OK" gives " i dont want to ; ok ; ".
 */
export function normalizeRiskText(text: string): string {
  return ` ${normalizeForSearch(text)}.`
    .replace(/['`´*\u00ad\u200b-\u200d]/g, '')
    .replace(/[.,;:!?…—]+/g, ' ; ')
    .replace(/[^a-z0-9;]+/g, ' ')
    .replace(FILLER_WORD, '')
    .replace(SPELLING_VARIANT, (_, variant: string) => ` ${SPELLINGS_BY_VARIANT.get(variant)}`);
}
