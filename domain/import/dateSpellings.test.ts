import { parseLocalTime } from './dateSpellings';

describe('parseLocalTime', () => {
  it.each([
    ['20:39', '20:39'],
    ['7:05:00', '07:05'],
    ['9:00 PM', '21:00'],
    ['10:00\u00a0p. m.', '22:00'],
    ['12:46 am', '00:46'],
    ['12:38 pm', '12:38'],
    ['下午8:39', '20:39'],
    ['凌晨12:05', '00:05'],
    ['午後0:30', '12:30'],
    ['7:05 午前', '07:05'],
    ['오후 9:00', '21:00'],
  ])('converts %s to %s', (text, expectedTime) => {
    expect(parseLocalTime(text)).toBe(expectedTime);
  });

  it.each(['', '24:00', '9:60', '13:00 pm'])('returns undefined for %j', (text) => {
    expect(parseLocalTime(text)).toBeUndefined();
  });
});
