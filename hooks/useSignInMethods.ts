import { useServices } from '~/context/ServicesContext';
import type { SignInMethod } from '~/functions/src/contracts/signIn';

import { useFunctionQuery } from './useFunctionQuery';

/** Loads the methods that the server has configured, without those that this phone cannot use. */
export function useSignInMethods() {
  const { identityProviders, passkeyAuthenticator } = useServices();
  const { data, errorCode, reload } = useFunctionQuery('getConfiguration');

  function isSupported(method: SignInMethod): boolean {
    if (method === 'google' || method === 'apple') return identityProviders[method] !== undefined;
    return method !== 'passkey' || passkeyAuthenticator.isAvailable();
  }

  return { methods: data?.signInMethods.filter(isSupported), errorCode, reload };
}
