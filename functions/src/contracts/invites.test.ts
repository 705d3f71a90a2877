import { expect, it } from 'vitest';

import { formatInviteCode, INVITE_CODE_ALPHABET, inviteCodeSchema } from './invites.ts';

it.each(['acdef-hjkmn', ' ACD EFH JKMN\n', 'acdef\u2013hjkmn'])('normalises %j', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('ACDEFHJKMN');
});

it.each(['ACDEF', 'ACDEFHJKMNP', 'ACD/EFH/JK'])('rejects %s', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});

it('has no look-alike characters in the alphabet', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0OQ1IL2Z5S6G8BUV]/);
});

it('formats a code in two groups', () => {
  expect(formatInviteCode('ACDEFHJKMN')).toBe('ACDEF-HJKMN');
});
