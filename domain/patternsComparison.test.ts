import { compareGroupWithRest } from './patternsComparison';

function repeatScores(scores, count) {
  return Array.from({ length: count }, (_, index) => scores[index % scores.length]);
}

function compareScores(groupScores, restScores) {
  return compareGroupWithRest([
    ...groupScores.map((score) => ({ score, isInGroup: true })),
    ...restScores.map((score) => ({ score, isInGroup: false })),
  ]);
}

describe('compareGroupWithRest', () => {
  it('returns the means, day counts and direction of a finding', () => {
    expect(compareScores(repeatScores([1, 2], 10), repeatScores([4, 5], 12))).toEqual({
      status: 'finding',
      direction: 'lower',
      group: { dayCount: 10, meanScore: 1.5, missingDayCount: 0 },
      rest: { dayCount: 12, meanScore: 4.5, missingDayCount: 0 },
    });
  });

  it('needs 10 days on each side', () => {
    expect(compareScores(repeatScores([5], 9), repeatScores([1], 100))).toMatchObject({
      status: 'notEnoughData',
      missingDayCount: 1,
    });
  });

  it('adds the missing days of both sides', () => {
    expect(compareScores([5, 5, 5], [1]).missingDayCount).toBe(16);
  });

  it('has no mean for a side without days', () => {
    expect(compareScores([], [3]).group).toEqual({ dayCount: 0, missingDayCount: 10 });
  });

  // Each side has a variance of 2.5 / 9, so 3.5 standard errors are 0.825.
  it.each([
    [0.82, 'noClearDifference'],
    [0.83, 'finding'],
  ])('classifies a difference of %d as %s', (difference, expectedStatus) => {
    const restScores = repeatScores([2, 3], 10);
    const groupScores = restScores.map((score) => score + difference);

    expect(compareScores(groupScores, restScores).status).toBe(expectedStatus);
  });

  it.each([
    [3, 'noClearDifference'],
    [3.1, 'noClearDifference'],
    [4, 'finding'],
  ])('classifies a constant %d against a constant 3 as %s', (score, expectedStatus) => {
    expect(compareScores(repeatScores([score], 10), repeatScores([3], 10)).status).toBe(
      expectedStatus,
    );
  });

  it('does not treat a small constant group as precise when the rest varies', () => {
    expect(compareScores(repeatScores([4], 10), repeatScores([1, 5, 2, 4], 300)).status).toBe(
      'noClearDifference',
    );
  });
});
