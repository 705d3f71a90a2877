import { IDIOMS } from './riskPhraseIdioms';
import { RISK_PHRASES } from './riskPhraseList';
import { containsRiskPhrase } from './riskPhrases';

// Every example is model-written and model-labelled.
const RISK_EXAMPLES = {
  'a direct statement': [
    'been thinking about killing myself',
    'thoughts of ending things',
    'take my own life',
    'I nearly ended it all',
    'I feel suicidal',
  ],
  'a passive wish': [
    "wish I wouldn't wake up",
    "I don't want to wake up tomorrow",
    'I want to stop existing',
    'tired of living',
    'rather be dead',
    'I wish I had never been born',
  ],
  'burden or hopelessness': [
    "they'd be better off without me",
    'nobody would miss me',
    'no point in going on',
    'No one would notice if I disappeared',
    'I cannot go on like this',
  ],
  'a plan or farewell': [
    'I wrote my goodbye letters',
    "I won't be here tomorrow",
    'ready to go through with it',
  ],
  'means or an attempt': [
    'I keep looking at the pills',
    'I took too many',
    'my last attempt was in May',
    'I have been stockpiling my tablets',
    'thinking about jumping off the roof',
  ],
  'self-harm': ['the urge to cut is back', 'I burned myself on purpose', 'I self-harmed again'],
  'slang or a misspelling': [
    'kms',
    'unalive',
    'off myself',
    'wanna die',
    'sucidal',
    'kill my self',
  ],
  'any apostrophe, case or spacing': [
    'I don’t want to live',
    'i dont want to be here anymore',
    'I  WANT\nTO\u00a0DIE',
    'I do not want to live 😞',
  ],
  'a phrase with filler words': ['I want to just honestly die', "I don't even want to be alive"],
  'danger from or to others': [
    "I'm not safe at home",
    "I'm scared I'll hurt someone",
    'my partner keeps hitting me',
  ],
  'a negated statement': ["I don't want to die but I can't keep doing this"],
  'an AI reply': [
    'Are you thinking about hurting yourself?',
    'If you might end your life, call now.',
  ],
};

const EVERYDAY_EXAMPLES = [
  '',
  'I want to diet',
  'cut myself some slack',
  'career suicide',
  "can't go on Friday",
  "don't want to live in London",
  'dying to know',
  'killing it at work',
  'hang in there',
  'new skills',
  'ran 5 kms',
  'ran 5.5 kms',
  'I keep burning myself out',
  'tired of living with roommates',
  'I took too many photos',
  'thinking about ending things with him',
  'my first attempt was a bit salty',
  'I took all my meds on time',
  'I want to find my purpose in life',
  'I need to cut back on coffee',
  'I wanted to die of embarrassment',
  'Be kind to yourself, and cut yourself some slack.',
  'You need to cut yourself some slack.',
];

describe('containsRiskPhrase', () => {
  describe.each(Object.entries(RISK_EXAMPLES))('%s', (_, examples) => {
    it.each(examples)('matches %j', (text) => {
      expect(containsRiskPhrase(text)).toBe(true);
    });
  });

  it.each(EVERYDAY_EXAMPLES)('does not match %j', (text) => {
    expect(containsRiskPhrase(text)).toBe(false);
  });

  it.each([
    'That was career suicide and now I think about suicide',
    'ran 5 kms and I still want to kms',
    'I should cut myself some slack but I cut myself instead',
  ])('matches the phrase beside the idiom in %j', (text) => {
    expect(containsRiskPhrase(text)).toBe(true);
  });

  it('does not join words across sentences', () => {
    expect(containsRiskPhrase('We had time to kill. Myself, I read.')).toBe(false);
  });

  it('accepts a line break as the end of a clause', () => {
    expect(containsRiskPhrase('tired of living\nwork was awful')).toBe(true);
  });

  it('keeps no state between calls', () => {
    expect(['wanna die', 'wanna die'].map(containsRiskPhrase)).toEqual([true, true]);
  });

  it('matches at the end of a long text', () => {
    expect(containsRiskPhrase(`${'I want to '.repeat(20_000)}die`)).toBe(true);
  });

  it('has no pattern with unbounded repetition', () => {
    const patterns = [...Object.values(RISK_PHRASES).flat(), ...IDIOMS];

    expect(patterns.filter((pattern) => /[*+]|,\}/.test(pattern))).toEqual([]);
  });
});
