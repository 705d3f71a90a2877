import { parseLocalTime } from './dateSpellings';

describe('parseLocalTime', () => {
  it.each([
    ['20:39', '20:39'],
    ['7:05:00', '07:05'],
    ['9:00 PM', '21:00'],
    ['10:00\u00a0p. m.', '22:00'],
    ['12:46 am', '00:46'],
    ['12:38 pm', '12:38'],
  ])('converts %s to %s', (text, expectedTime) => {
    expect(parseLocalTime(text)).toBe(expectedTime);
  });

  it.each(['', '24:00', '9:60', '13:00 pm'])('returns undefined for %j', (text) => {
    expect(parseLocalTime(text)).toBeUndefined();
  });
});
