import { formatRelativeDate, formatWeekday } from './dateFormats';

it.each([
  ['2026-06-04', 'Today'],
  ['2026-06-03', 'Yesterday'],
  ['2026-06-01', 'June 1'],
  ['2025-06-01', 'June 1, 2025'],
])('formats %s as "%s" on 4 June 2026', (localDate, expectedText) => {
  expect(formatRelativeDate(localDate, '2026-06-04')).toBe(expectedText);
});

it('formats weekday 0 as Sunday', () => {
  expect(formatWeekday(0, 'weekdayLong')).toBe('Sunday');
});
