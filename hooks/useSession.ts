import { useStore } from 'zustand';

import { useServices } from '~/context/ServicesContext';
import type { AuthUser } from '~/services/authClient';
import { profileStore } from '~/stores/profile';

/** While the session is `loading`, `uid` is that of the account that was last signed in. */
export type Session =
  | { status: 'loading'; uid: string; user?: undefined }
  | { status: 'signedOut'; uid?: undefined; user?: undefined }
  | { status: 'signedIn'; uid: string; user: AuthUser };

export function useSession(): Session {
  const { user } = useStore(useServices().authClient.store);
  const storedUid = useStore(profileStore.store, () => profileStore.getValue().authUid);

  if (user) return { status: 'signedIn', uid: user.uid, user };
  if (user === undefined && storedUid) return { status: 'loading', uid: storedUid };
  return { status: 'signedOut' };
}
