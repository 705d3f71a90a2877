import { expect, it } from 'vitest';

import { emailSchema, phoneNumberSchema } from './signIn.ts';

it('trims and lower-cases an e-mail address', () => {
  expect(emailSchema.parse(' Name@Example.com ')).toBe('name@example.com');
});

it.each(['name', 'a@example.com, b@example.com'])('rejects the address %s', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

it('converts a phone number to E.164', () => {
  expect(phoneNumberSchema.parse('+1 (202) 555-0100')).toBe('+12025550100');
});

it('rejects a phone number without a country code', () => {
  expect(phoneNumberSchema.safeParse('202 555 0100').success).toBe(false);
});
