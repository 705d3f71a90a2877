import crisisText from '~/locales/en/crisis.json';

import { findCrisisRegion, listCrisisRegions } from './crisisLines';

const regions = listCrisisRegions().map(({ code }) => findCrisisRegion(code));
const lines = regions.flatMap((region) => region.lines);

it('has a numeric emergency number for each of 33 regions', () => {
  expect(regions.filter(({ emergency }) => /^\d+$/.test(emergency.dial))).toHaveLength(33);
});

it.each(['KE', 'constructor'])('has no entry for the code %s', (regionCode) => {
  expect(findCrisisRegion(regionCode)).toBeUndefined();
});

it('has a way to contact every line', () => {
  expect(lines.filter((line) => !line.dial && !line.sms && !line.whatsapp)).toEqual([]);
});

it('requires manual dialling for every number that a tel: URL cannot carry', () => {
  const undialableLines = lines.filter(({ dial }) => dial && !/^\+?\d+$/.test(dial));

  expect(undialableLines).toMatchObject([{ dial: '*4141', requiresManualDial: true }]);
});

it('has a display name for every language code', () => {
  const codes = lines.flatMap((line) => line.languages ?? []);

  expect([...new Set(codes)].sort()).toEqual(Object.keys(crisisText.languages));
});
