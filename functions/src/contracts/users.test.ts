import { expect, it } from 'vitest';

import { displayNameSchema } from './users.ts';

it.each(['A', 'Runner 2026', '雲 ☁️', 'a'.repeat(30)])('accepts the display name %s', (name) => {
  expect(displayNameSchema.parse(name)).toBe(name);
});

it.each([
  [' ', 'empty'],
  ['a'.repeat(31), 'tooLong'],
  ['two\nlines', 'controlCharacter'],
  ['name@example.com', 'contactDetails'],
  ['+1 (202) 555-0100', 'contactDetails'],
])('rejects the display name %j as %s', (name, expectedMessage) => {
  expect(displayNameSchema.safeParse(name).error.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
