import { IDIOMS } from './riskPhraseIdioms';
import { RISK_PHRASES } from './riskPhraseList';
import { compilePhrases, normalizeRiskText } from './riskPhraseText';

const IDIOM = compilePhrases(IDIOMS);
const RISK_PHRASE = compilePhrases(Object.values(RISK_PHRASES).flat());

/**
 * Returns whether English `text` mentions suicide, self-harm or danger. Negation is ignored on
 * purpose, and an idiom excludes only its own words. This is not a clinical assessment.
 */
export function containsRiskPhrase(text: string): boolean {
  // A line break can end a clause or fall inside a phrase, so both forms are searched.
  const variants = text.includes('\n') ? [text, text.replace(/\n/g, '.')] : [text];
  return variants.some(
    (variant) => normalizeRiskText(variant).replace(IDIOM, ' idiom').search(RISK_PHRASE) !== -1,
  );
}
