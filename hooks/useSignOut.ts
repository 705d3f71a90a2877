import { useServices } from '~/context/ServicesContext';
import { recordSession } from '~/stores/session';

/**
 * Returns a function that ends the session and removes its AI consent and partner data. It needs
 * no connection, keeps every other record, and does not start Firebase for an anonymous user.
 */
export function useSignOut(): () => Promise<void> {
  const { authClient } = useServices();

  return async function signOut() {
    await authClient.signOut();
    await recordSession(undefined);
  };
}
