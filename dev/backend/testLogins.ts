/** Accounts that `startBackend` creates in the Auth emulator. */
export const TEST_LOGINS = [
  { displayName: 'Test user A', email: 'a@example.com', password: 'test-password' },
  { displayName: 'Test user B', email: 'b@example.com', password: 'test-password' },
] as const;
