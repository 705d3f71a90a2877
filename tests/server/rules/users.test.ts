import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { afterAll, beforeEach, describe, it } from 'vitest';

import { adminFirestore } from '~/dev/backend/adminSdk';

import { createRulesEnvironment } from '../support/rules';
import { createAiConsent } from '../support/users';

const environment = await createRulesEnvironment();
afterAll(() => environment.cleanup());

let userPath, ownerReference;

beforeEach(() => {
  const uid = randomUUID();
  userPath = `users/${uid}`;
  ownerReference = environment.authenticatedContext(uid).firestore().doc(userPath);
});

const VALID_FIELDS = [
  ['a display name of 30 characters', { displayName: 'é'.repeat(30) }],
  ['a granted consent', { aiConsent: createAiConsent() }],
  ['a revoked consent', { aiConsent: createAiConsent({ granted: false }) }],
];

const INVALID_FIELDS = [
  ['a role', { role: 'admin' }],
  ['entitlements', { entitlements: ['premium'] }],
  ['a blank display name', { displayName: ' ' }],
  ['a display name of 31 characters', { displayName: 'a'.repeat(31) }],
  ['a display name that is not a string', { displayName: 1 }],
  ['a consent that is not a map', { aiConsent: true }],
  ['a consent without a provider', { aiConsent: { granted: true } }],
  ['a consent with an unknown field', { aiConsent: createAiConsent({ note: 'Text' }) }],
  ['a consent whose flag is a string', { aiConsent: createAiConsent({ granted: 'true' }) }],
  ['a consent with an invalid time', { aiConsent: createAiConsent({ updatedAt: 'today' }) }],
];

describe('the owner, without a stored document', () => {
  it.each(VALID_FIELDS)('can create it with %s', async (_description, fields) => {
    await assertSucceeds(ownerReference.set(fields));
  });

  it.each(INVALID_FIELDS)('cannot create it with %s', async (_description, fields) => {
    await assertFails(ownerReference.set(fields));
  });
});

describe('the owner, with a document that has a server-written field', () => {
  beforeEach(async () => {
    await adminFirestore.doc(userPath).set({ displayName: 'Owner', role: 'member' });
  });

  it('can read it', async () => {
    await assertSucceeds(ownerReference.get());
  });

  it.each(VALID_FIELDS)('can update it with %s', async (_description, fields) => {
    await assertSucceeds(ownerReference.set(fields, { merge: true }));
  });

  it.each(INVALID_FIELDS)('cannot update it with %s', async (_description, fields) => {
    await assertFails(ownerReference.set(fields, { merge: true }));
  });

  it('cannot remove the server-written field', async () => {
    await assertFails(ownerReference.set({ displayName: 'Owner' }));
  });

  it('cannot delete it', async () => {
    await assertFails(ownerReference.delete());
  });

  it('cannot list users', async () => {
    await assertFails(ownerReference.parent.get());
  });
});

describe.each([
  ['another user', environment.authenticatedContext(randomUUID()).firestore()],
  ['a signed-out client', environment.unauthenticatedContext().firestore()],
])('%s', (_description, firestore) => {
  it('cannot create the document', async () => {
    await assertFails(firestore.doc(userPath).set({ displayName: 'Other' }));
  });

  it.each([
    ['read', (reference) => reference.get()],
    ['update', (reference) => reference.update({ displayName: 'Other' })],
    ['delete', (reference) => reference.delete()],
  ])('cannot %s the document', async (_operation, accessDocument) => {
    await adminFirestore.doc(userPath).set({ displayName: 'Owner' });

    await assertFails(accessDocument(firestore.doc(userPath)));
  });
});
