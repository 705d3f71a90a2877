import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import { PREVIEW_PORT } from '~/dev/backend/addresses';
import { adminAuth } from '~/dev/backend/adminSdk';
import { callFunction, type Session } from '~/dev/backend/emulatorClient';

import { exchangeCustomToken } from './users';

const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };
const AAGUID = Buffer.alloc(16);
const SIGNATURE_COUNTER = Buffer.alloc(4);

const computeSha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encodeBase64Url = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

function encodeAuthenticatorData(flags: number, ...attestedData: Uint8Array[]) {
  return Buffer.concat([
    computeSha256('localhost'),
    Buffer.of(flags),
    SIGNATURE_COUNTER,
    ...attestedData,
  ]);
}

/** Encodes a P-256 key with the COSE labels kty (1), alg (3), crv (-1), x (-2) and y (-3). */
function encodeCoseKey({ x = '', y = '' }) {
  return isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** A software WebAuthn authenticator that holds one credential. */
export function createAuthenticator(credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = encodeBase64Url(credentialId);
  const descriptor = { id, rawId: id, type: 'public-key' as const };

  function createAttestation(challenge: string, { origin = PREVIEW_ORIGIN } = {}) {
    const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.create', challenge, origin }));
    const authenticatorData = encodeAuthenticatorData(
      FLAGS.userPresent | FLAGS.userVerified | FLAGS.attestedCredential,
      AAGUID,
      Buffer.of(0, credentialId.length),
      credentialId,
      encodeCoseKey(publicKey.export({ format: 'jwk' })),
    );
    const attestation = new Map()
      .set('fmt', 'none')
      .set('attStmt', new Map())
      .set('authData', authenticatorData);
    const response = {
      clientDataJSON: encodeBase64Url(clientData),
      attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
    };
    return { ...descriptor, response };
  }

  function createAssertion(
    challenge: string,
    { origin = PREVIEW_ORIGIN, isUserVerified = true } = {},
  ) {
    const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.get', challenge, origin }));
    const authenticatorData = encodeAuthenticatorData(
      FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0),
    );
    const signedData = Buffer.concat([authenticatorData, computeSha256(clientData)]);
    const response = {
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(sign('sha256', signedData, privateKey)),
    };
    return { ...descriptor, response };
  }

  return { credentialId, createAttestation, createAssertion };
}

/** Marks the address of `session` as verified and registers a passkey for it. */
export async function registerPasskey(
  session: Session,
  authenticator = createAuthenticator(),
  attestationOptions = {},
) {
  await adminAuth.updateUser(session.uid, { emailVerified: true });
  const { challengeId, options } = await callFunction('startPasskeyRegistration', {}, session);
  const credential = authenticator.createAttestation(options.challenge, attestationOptions);
  const { passkeyId } = await callFunction(
    'finishPasskeyRegistration',
    { challengeId, credential },
    session,
  );
  return { authenticator, passkeyId };
}

export async function signInWithPasskey(
  authenticator: ReturnType<typeof createAuthenticator>,
  assertionOptions = {},
) {
  const { challengeId, options } = await callFunction('startPasskeySignIn', {});
  const credential = authenticator.createAssertion(options.challenge, assertionOptions);
  return exchangeCustomToken(
    await callFunction('finishPasskeySignIn', { challengeId, credential }),
  );
}
