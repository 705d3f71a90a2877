import { createDevConfig } from '~/dev/createDevConfig';

import { createServerClients } from './createServerClients';

function mockRejectEvaluation() {
  throw new Error('The firebase package was evaluated');
}

jest.mock('firebase/app', () => mockRejectEvaluation());
jest.mock('firebase/auth', () => mockRejectEvaluation());
jest.mock('firebase/firestore', () => mockRejectEvaluation());

it('does not evaluate the firebase package for an anonymous user', async () => {
  const { authClient } = createServerClients(createDevConfig('localhost'), mockRejectEvaluation);

  await expect(authClient.signOut()).resolves.toBeUndefined();
});
