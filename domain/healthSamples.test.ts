import { calculateDailyTotals } from './healthSamples';

/** `start` and `end` are `ddTHH:mm` in June 2026. */
function createInterval(start, end) {
  return { startDate: new Date(`2026-06-${start}`), endDate: new Date(`2026-06-${end}`) };
}

function calculateTotals(samples) {
  const noSamples = {
    sleep: [],
    workouts: [],
    mindfulSessions: [],
    stepsByDate: {},
    statesOfMind: [],
  };
  return calculateDailyTotals({ ...noSamples, ...samples }, '2026-06-02', '2026-06-04');
}

describe('calculateDailyTotals', () => {
  it('counts overlapping sleep from two devices once', () => {
    const sleep = [
      createInterval('03T00:00', '03T07:00'),
      createInterval('02T23:00', '03T06:00'),
      createInterval('03T01:00', '03T02:00'),
    ];

    expect(calculateTotals({ sleep })).toEqual([{ date: '2026-06-03', sleepMinutes: 480 }]);
  });

  it('assigns a stage that ends before midnight to the date of waking', () => {
    const sleep = [createInterval('02T22:00', '02T23:30'), createInterval('03T00:10', '03T06:10')];

    expect(calculateTotals({ sleep })).toEqual([{ date: '2026-06-03', sleepMinutes: 450 }]);
  });

  it('assigns an afternoon nap to its own date', () => {
    const sleep = [createInterval('02T14:00', '02T14:30'), createInterval('02T23:00', '03T06:00')];

    expect(calculateTotals({ sleep })).toContainEqual({ date: '2026-06-02', sleepMinutes: 30 });
  });

  it('counts overlapping workouts once', () => {
    const workouts = [
      createInterval('03T08:00', '03T08:30'),
      createInterval('03T08:05', '03T08:40'),
    ];

    expect(calculateTotals({ workouts })).toEqual([{ date: '2026-06-03', workoutMinutes: 40 }]);
  });

  it('averages the valence of a date', () => {
    const statesOfMind = [-0.5, 1].map((valence) => ({
      startDate: new Date('2026-06-03T22:00'),
      valence,
    }));

    expect(calculateTotals({ statesOfMind })).toEqual([
      { date: '2026-06-03', stateOfMindValence: 0.25 },
    ]);
  });

  it('omits dates outside the range', () => {
    expect(calculateTotals({ stepsByDate: { '2026-06-01': 900 } })).toEqual([]);
  });
});
