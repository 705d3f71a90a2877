import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { MAX_PASSKEYS } from '../contracts/passkeys.ts';
import { getPasskeys, type PasskeyDocument } from '../database.ts';
import { readEnvironment } from '../environment.ts';
import { ApiError } from '../http/apiError.ts';
import { defineUserOperation } from '../http/operations.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';
import {
  assertEmailVerified,
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  getPasskeyReference,
  hashVerifiedEmail,
  queryPasskeys,
  rejectPasskey,
  saveChallenge,
} from './passkeyStore.ts';

const RELYING_PARTY_NAME = 'Cirro';

function assertBelowPasskeyLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEYS) throw new ApiError('passkeyLimitReached');
}

/** Stores a new passkey and returns its id. A registered credential id is never overwritten. */
function savePasskey(passkey: PasskeyDocument): Promise<string> {
  const reference = getPasskeyReference(passkey.credentialId);
  return getFirestore().runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) rejectPasskey();
    assertBelowPasskeyLimit((await transaction.get(queryPasskeys(passkey.uid))).size);
    transaction.create(reference, passkey);
    return reference.id;
  });
}

export const startPasskeyRegistration = defineUserOperation(
  'startPasskeyRegistration',
  async (_input, uid) => {
    const { PASSKEY_RP_ID } = readEnvironment('passkey');
    await enforceRateLimit('passkeyRegistrations', uid);
    const [user, passkeys] = await Promise.all([getAuth().getUser(uid), queryPasskeys(uid).get()]);
    assertEmailVerified(user);
    assertBelowPasskeyLimit(passkeys.size);

    const userName = user.email ?? user.phoneNumber ?? RELYING_PARTY_NAME;
    const options = await generateRegistrationOptions({
      rpName: RELYING_PARTY_NAME,
      rpID: PASSKEY_RP_ID,
      userID: new Uint8Array(Buffer.from(uid)),
      userName,
      userDisplayName: userName,
      timeout: CHALLENGE_LIFETIME_MS,
      excludeCredentials: passkeys.docs.map((snapshot) => ({ id: snapshot.data().credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return { challengeId: await saveChallenge(options.challenge, uid), options };
  },
);

export const finishPasskeyRegistration = defineUserOperation(
  'finishPasskeyRegistration',
  async ({ challengeId, credential }, uid) => {
    const { PASSKEY_RP_ID, PASSKEY_ORIGINS } = readEnvironment('passkey');
    const createdAt = new Date().toISOString();
    const { verified, registrationInfo } = await verifyRegistrationResponse({
      response: { ...credential, clientExtensionResults: {} },
      expectedChallenge: await consumeChallenge(challengeId, uid),
      expectedOrigin: PASSKEY_ORIGINS,
      expectedRPID: PASSKEY_RP_ID,
    }).catch(rejectPasskey);
    if (!verified) rejectPasskey();

    const passkeyId = await savePasskey({
      uid,
      credentialId: registrationInfo.credential.id,
      publicKey: Buffer.from(registrationInfo.credential.publicKey).toString('base64url'),
      counter: registrationInfo.credential.counter,
      emailHash: hashVerifiedEmail(await getAuth().getUser(uid)),
      createdAt,
      lastUsedAt: null,
    });
    return { passkeyId, createdAt, lastUsedAt: null };
  },
);

export const listPasskeys = defineUserOperation('listPasskeys', async (_input, uid) => {
  const { docs } = await queryPasskeys(uid).orderBy('createdAt').get();
  const passkeys = docs.map((snapshot) => {
    const { createdAt, lastUsedAt } = snapshot.data();
    return { passkeyId: snapshot.id, createdAt, lastUsedAt };
  });
  return { passkeys };
});

export const removePasskey = defineUserOperation('removePasskey', async ({ passkeyId }, uid) => {
  const snapshot = await getPasskeys().doc(passkeyId).get();
  if (snapshot.data()?.uid === uid) await snapshot.ref.delete();
  return {};
});
