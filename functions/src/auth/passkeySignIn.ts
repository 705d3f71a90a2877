import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { getAuth } from 'firebase-admin/auth';

import { readEnvironment } from '../environment.ts';
import { getCallerAddress } from '../http/callerAddress.ts';
import { definePublicOperation } from '../http/operations.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';
import { ignoreUserNotFound } from './accounts.ts';
import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  getPasskeyReference,
  hashVerifiedEmail,
  rejectPasskey,
  saveChallenge,
} from './passkeyStore.ts';

export const startPasskeySignIn = definePublicOperation(
  'startPasskeySignIn',
  async (_input, request) => {
    const { PASSKEY_RP_ID } = readEnvironment('passkey');
    await enforceRateLimit('signInsByCaller', getCallerAddress(request));
    // Passkeys are discoverable, so the request names no account and the response reveals none.
    const options = await generateAuthenticationOptions({
      rpID: PASSKEY_RP_ID,
      timeout: CHALLENGE_LIFETIME_MS,
      userVerification: 'required',
    });
    return { challengeId: await saveChallenge(options.challenge, null), options };
  },
);

export const finishPasskeySignIn = definePublicOperation(
  'finishPasskeySignIn',
  async ({ challengeId, credential }, request) => {
    const { PASSKEY_RP_ID, PASSKEY_ORIGINS } = readEnvironment('passkey');
    await enforceRateLimit('signInsByCaller', getCallerAddress(request));
    const expectedChallenge = await consumeChallenge(challengeId, null);
    const reference = getPasskeyReference(credential.id);
    const passkey = (await reference.get()).data() ?? rejectPasskey();

    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: { ...credential, clientExtensionResults: {} },
      expectedChallenge,
      expectedOrigin: PASSKEY_ORIGINS,
      expectedRPID: PASSKEY_RP_ID,
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
        counter: passkey.counter,
      },
    }).catch(rejectPasskey);
    // A wrong signature does not throw.
    if (!verified) rejectPasskey();

    // A custom token for a deleted uid would recreate the account.
    const user = await getAuth().getUser(passkey.uid).catch(ignoreUserNotFound);
    if (!user || hashVerifiedEmail(user) !== passkey.emailHash) rejectPasskey();
    await reference.update({
      counter: authenticationInfo.newCounter,
      lastUsedAt: new Date().toISOString(),
    });
    return { customToken: await getAuth().createCustomToken(passkey.uid) };
  },
);
