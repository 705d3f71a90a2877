import { addLocalDays, countDaysBetween, getWeekday, listDatesEndingOn } from './dates';

it('adds one calendar day across the start of daylight saving time', () => {
  expect(addLocalDays('2026-03-07', 1)).toBe('2026-03-08');
});

it('counts calendar days across the end of daylight saving time', () => {
  expect(countDaysBetween('2026-10-31', '2026-11-02')).toBe(2);
});

it('lists dates across a year boundary', () => {
  expect(listDatesEndingOn('2026-01-01', 2)).toEqual(['2025-12-31', '2026-01-01']);
});

it('numbers Sunday 0', () => {
  expect(getWeekday('2026-05-31')).toBe(0);
});
