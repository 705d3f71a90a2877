import { clamp } from 'es-toolkit/math/clamp';

import { createAssessmentResult } from '~/tests/support/reflectionFactories';

import { selectAdvice, findPreviousResult, scoreAssessment } from './assessments';
import { INSTRUMENTS } from './instruments';

function createAnswers(instrument, total) {
  return INSTRUMENTS[instrument].items.map((_, index) => clamp(total - 3 * index, 0, 3));
}

describe('scoreAssessment', () => {
  it.each([
    ['PHQ9', 0, 'minimal'],
    ['PHQ9', 4, 'minimal'],
    ['PHQ9', 5, 'mild'],
    ['PHQ9', 9, 'mild'],
    ['PHQ9', 10, 'moderate'],
    ['PHQ9', 14, 'moderate'],
    ['PHQ9', 15, 'moderately severe'],
    ['PHQ9', 19, 'moderately severe'],
    ['PHQ9', 20, 'severe'],
    ['PHQ9', 27, 'severe'],
    ['GAD7', 0, 'minimal'],
    ['GAD7', 4, 'minimal'],
    ['GAD7', 5, 'mild'],
    ['GAD7', 9, 'mild'],
    ['GAD7', 10, 'moderate'],
    ['GAD7', 14, 'moderate'],
    ['GAD7', 15, 'severe'],
    ['GAD7', 21, 'severe'],
  ])('labels a %s total of %i as %s', (instrument, total, rangeLabel) => {
    expect(scoreAssessment(instrument, createAnswers(instrument, total))).toMatchObject({
      total,
      rangeLabel,
    });
  });

  it.each([
    [[0, 0, 0, 0, 0, 0], 0, 'below the high range'],
    [[50, 50, 50, 50, 50, 25], 275 / 6, 'below the high range'],
    [[75, 50, 50, 50, 50, 25], 50, 'high'],
    [[100, 100, 100, 100, 100, 100], 100, 'high'],
  ])('scores the CBI answers %j with their unrounded mean', (answers, total, rangeLabel) => {
    expect(scoreAssessment('CBI', answers)).toEqual({ total, rangeLabel, selfHarmFlag: false });
  });

  it.each([1, 2, 3])('sets selfHarmFlag when PHQ-9 item 9 is %i', (value) => {
    expect(scoreAssessment('PHQ9', [0, 0, 0, 0, 0, 0, 0, 0, value]).selfHarmFlag).toBe(true);
  });

  it('leaves selfHarmFlag unset when every other PHQ-9 item is 3', () => {
    expect(scoreAssessment('PHQ9', [3, 3, 3, 3, 3, 3, 3, 3, 0]).selfHarmFlag).toBe(false);
  });

  it.each([6, 8])('throws for %i GAD-7 answers', (answerCount) => {
    expect(() => scoreAssessment('GAD7', Array(answerCount).fill(0))).toThrow(
      `answers.length must be 7, received ${answerCount}`,
    );
  });

  it.each([undefined, null, NaN, -1, 4, 1.5, '1'])('throws for the GAD-7 answer %p', (answer) => {
    expect(() => scoreAssessment('GAD7', [0, 0, answer, 0, 0, 0, 0])).toThrow(
      'answers[2] must be one of 0, 1, 2, 3',
    );
  });

  it('throws for a sparse array', () => {
    expect(() => scoreAssessment('GAD7', Array(7))).toThrow(RangeError);
  });

  it('throws for a CBI answer between two options', () => {
    expect(() => scoreAssessment('CBI', [0, 0, 0, 0, 0, 30])).toThrow(RangeError);
  });
});

it('has no PHQ-9 item after the self-harm item', () => {
  expect(INSTRUMENTS.PHQ9.items.slice(INSTRUMENTS.PHQ9.selfHarmItemIndex)).toEqual([
    'Thoughts that you would be better off dead or of hurting yourself in some way',
  ]);
});

describe('selectAdvice', () => {
  it.each([
    ['lower', 'GAD7', [3, 3, 3, 0, 0, 0, 0]],
    ['followUp', 'GAD7', [3, 3, 3, 1, 0, 0, 0]],
    ['selfHarm', 'PHQ9', [0, 0, 0, 0, 0, 0, 0, 0, 1]],
    ['lower', 'CBI', [50, 50, 50, 50, 50, 25]],
    ['exhausted', 'CBI', [50, 50, 50, 50, 50, 50]],
  ])('returns %s for the %s answers %j', (expectedAdvice, instrument, answers) => {
    expect(selectAdvice(createAssessmentResult({ instrument, answers }))).toBe(expectedAdvice);
  });
});

describe('findPreviousResult', () => {
  it('skips later results and other instruments', () => {
    const current = createAssessmentResult({ localDate: '2026-06-03' });
    const results = [
      createAssessmentResult({ localDate: '2026-06-01' }),
      createAssessmentResult({
        localDate: '2026-06-02',
        instrument: 'CBI',
        answers: [0, 0, 0, 0, 0, 0],
      }),
      current,
      createAssessmentResult({ localDate: '2026-06-04' }),
    ];

    expect(findPreviousResult(results, current).localDate).toBe('2026-06-01');
  });
});
