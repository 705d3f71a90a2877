import { findInvalidField, normalizeSafetyPlanFields } from './safetyPlan';

it.each(['', '555', '+1 (202) 555-0142', '\u202a202\u2011555\u20110142\u202c'])(
  'accepts the phone number %j',
  (phoneNumber) => {
    expect(findInvalidField({ text: 'My sister', phoneNumber })).toBeUndefined();
  },
);

it.each(['12', '202-555-HELP', '202-555-0142 ext 3', '202-555-0142 / 202-555-0177'])(
  'rejects the phone number %j',
  (phoneNumber) => {
    expect(findInvalidField({ text: 'My sister', phoneNumber })).toBe('phoneNumber');
  },
);

it('rejects a phone number without a name', () => {
  expect(findInvalidField({ text: ' ', phoneNumber: '202-555-0142' })).toBe('text');
});

it('removes a bracketed zero after a country code', () => {
  expect(
    normalizeSafetyPlanFields({ text: 'Clinic', phoneNumber: '+44 (0)20 7946 0000' }).phoneNumber,
  ).toBe('+44 20 7946 0000');
});
