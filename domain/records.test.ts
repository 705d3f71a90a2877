import { sliceByDateRange } from './records';

const records = ['2026-06-01', '2026-06-02', '2026-06-02', '2026-06-04', '2026-06-05'].map(
  (localDate) => ({ localDate }),
);

it('includes both ends of the range', () => {
  expect(sliceByDateRange(records, '2026-06-02', '2026-06-04')).toEqual(records.slice(1, 4));
});

it('returns nothing for a range without records', () => {
  expect(sliceByDateRange(records, '2026-06-03', '2026-06-03')).toEqual([]);
});
