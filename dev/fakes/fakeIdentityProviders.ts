import type { IdTokenCredentials } from '~/services/authCredentials';
import type { IdentityProviders } from '~/services/identityProviders';

/** The Auth emulator accepts JSON claims as an ID token. `account.name` selects the user. */
export function createFakeIdentityProviders(): IdentityProviders & { account: { name: string } } {
  const account = { name: 'test-user' };

  async function createCredentials(provider: 'google' | 'apple'): Promise<IdTokenCredentials> {
    const email = `${account.name}@${provider}.example.com`;
    const idToken = JSON.stringify({ sub: account.name, email, email_verified: true });
    return { type: 'idToken', providerId: `${provider}.com`, idToken };
  }

  return {
    account,
    google: () => createCredentials('google'),
    apple: () => createCredentials('apple'),
  };
}
