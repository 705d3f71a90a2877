import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, describe, it } from 'vitest';

import { adminFirestore } from '~/dev/backend/adminSdk';

import { createRulesEnvironment } from '../support/rules';

const environment = await createRulesEnvironment();
afterAll(() => environment.cleanup());

const uid = randomUUID();
const CLIENTS = [
  ['the user whom the document names', environment.authenticatedContext(uid).firestore()],
  ['a signed-out client', environment.unauthenticatedContext().firestore()],
];

describe.each([
  'invites',
  'signInCodes',
  'passkeys',
  'passkeyChallenges',
  'rateLimits',
  'replyReports',
  'tokenRevocations',
])('%s', (collectionId) => {
  const documentPath = `${collectionId}/${uid}`;

  beforeAll(async () => {
    await adminFirestore.doc(documentPath).set({ uid });
  });

  describe.each(CLIENTS)('%s', (_description, firestore) => {
    const reference = firestore.doc(documentPath);

    it('cannot read', () => assertFails(reference.get()));
    it('cannot list', () => assertFails(reference.parent.where('uid', '==', uid).get()));
    it('cannot create', () => assertFails(reference.parent.add({ uid })));
    it('cannot update', () => assertFails(reference.update({ uid })));
    it('cannot delete', () => assertFails(reference.delete()));
  });
});
