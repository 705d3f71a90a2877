// HTTP client of the Auth and Functions emulators, for seed scripts and tests.
import { z } from 'zod';

import {
  errorResponseSchema,
  type ErrorCode,
  type ErrorResponse,
} from '../../functions/src/contracts/errors';
import {
  FUNCTION_CONTRACTS,
  parseFunctionResponse,
  type FunctionName,
  type FunctionRequest,
  type FunctionResponse,
} from '../../functions/src/contracts/functions';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './addresses';

export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;
const AUTH_API_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

export interface Session {
  uid: string;
  idToken: string;
}

export interface Login {
  email: string;
  password: string;
}

export class FunctionError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(path: string, status: number, { error }: ErrorResponse) {
    super(`${path} returned ${status} ${error.code}`);
    this.status = status;
    this.code = error.code;
    this.retryAfterSeconds = error.retryAfterSeconds;
  }
}

/** Posts `body` to a function. Rejects with `FunctionError` unless the status is 200. */
export async function postToFunction(
  path: string,
  body: unknown,
  session?: Session,
): Promise<Response> {
  const response = await fetch(`${FUNCTIONS_URL}/${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.idToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (response.ok) return response;
  throw new FunctionError(path, response.status, errorResponseSchema.parse(await response.json()));
}

export async function callFunction<Name extends FunctionName>(
  name: Name,
  request: FunctionRequest<Name>,
  session?: Session,
): Promise<FunctionResponse<Name>> {
  const response = await postToFunction(FUNCTION_CONTRACTS[name].path, request, session);
  return parseFunctionResponse(name, await response.json());
}

/** Calls a sign-in method of the Identity Toolkit REST API. */
export async function requestSession(method: string, body: object): Promise<Session> {
  const response = await fetch(`${AUTH_API_URL}/accounts:${method}?key=emulator`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...body, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`accounts:${method} failed: ${await response.text()}`);

  const { idToken } = z.object({ idToken: z.string() }).parse(await response.json());
  const claims = JSON.parse(Buffer.from(idToken.split('.')[1] ?? '', 'base64url').toString());
  return { uid: z.string().parse(claims.sub), idToken };
}

export function signUpWithPassword({ email, password }: Login): Promise<Session> {
  return requestSession('signUp', { email, password });
}

export function signInWithPassword({ email, password }: Login): Promise<Session> {
  return requestSession('signInWithPassword', { email, password });
}

/** Makes two users who have display names partners, and returns the partnership's id. */
export async function createPartnership(inviter: Session, invitee: Session): Promise<string> {
  const { code } = await callFunction('createInvite', {}, inviter);
  try {
    return (await callFunction('acceptInvite', { code }, invitee)).partnershipId;
  } catch (error) {
    await callFunction('cancelInvite', { code }, inviter);
    throw error;
  }
}
