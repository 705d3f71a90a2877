import { useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import { RequestError } from '~/domain/requestErrors';
import type { Credentials } from '~/services/authCredentials';
import { runWithTimeout } from '~/services/requestTimeout';

import { useRequest } from './useRequest';
import { useSignInMethods } from './useSignInMethods';

export type CodeMethod = 'emailCode' | 'phoneCode';
/** A method that opens a screen of the system or of an identity provider. */
type ExternalMethod = 'google' | 'apple' | 'passkey';
export type SignInFlow = ReturnType<typeof useSignIn>;

/** The requests of the sign-in screen. One runs at a time, and a cancelled one never signs in. */
export function useSignIn() {
  const { authClient, functionClient, identityProviders, passkeyAuthenticator } = useServices();
  const { callFunction } = functionClient;
  const { run, ...request } = useRequest();
  const methodQuery = useSignInMethods();
  const [isComplete, setIsComplete] = useState(false);

  function signInWith(getCredentials: (signal: AbortSignal) => Promise<Credentials>) {
    return run(async (callerSignal) => {
      const credentials = await getCredentials(callerSignal);
      await runWithTimeout((signal) => authClient.signIn(credentials, signal), callerSignal);
      setIsComplete(true);
    });
  }

  async function verifyPasskey(signal: AbortSignal): Promise<Credentials> {
    const { challengeId, options } = await callFunction('startPasskeySignIn', {}, signal);
    const credential = await passkeyAuthenticator.getCredential(options);
    const response = await callFunction('finishPasskeySignIn', { challengeId, credential }, signal);
    return { type: 'customToken', ...response };
  }

  return {
    ...request,
    methodQuery,
    isComplete,

    submitPassword: (type: 'password' | 'newAccount', email: string, password: string) =>
      signInWith(async () => ({ type, email, password })),

    submitCode: (method: CodeMethod, recipient: string, code: string) =>
      signInWith(async (signal) => {
        const response = await (method === 'emailCode'
          ? callFunction('verifyEmailCode', { email: recipient, code }, signal)
          : callFunction('verifyPhoneCode', { phoneNumber: recipient, code }, signal));
        return { type: 'customToken', ...response };
      }),

    startExternalMethod: (method: ExternalMethod) =>
      signInWith(async (signal) => {
        const getCredentials = method === 'passkey' ? verifyPasskey : identityProviders[method];
        if (!getCredentials) throw new RequestError('notConfigured');
        return getCredentials(signal);
      }),

    sendCode: (method: CodeMethod, recipient: string, onSent: () => void) =>
      run(async (signal) => {
        await (method === 'emailCode'
          ? callFunction('sendEmailCode', { email: recipient }, signal)
          : callFunction('sendPhoneCode', { phoneNumber: recipient }, signal));
        onSent();
      }),

    sendPasswordReset: (email: string, onSent: () => void) =>
      run(async (signal) => {
        await runWithTimeout(() => authClient.sendPasswordReset(email), signal);
        onSent();
      }),
  };
}
