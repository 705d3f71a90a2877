import { useEffect, useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import { getRequestErrorCode, type RequestErrorCode } from '~/domain/requestErrors';

import { useSession } from './useSession';

export interface InvitePreview {
  code: string;
  inviterName: string;
}

interface PreviewState {
  pendingCode?: string;
  preview?: InvitePreview;
  errorCode?: RequestErrorCode;
}

/** Looks up who sent a code, starting with `initialCode`. It never accepts the invite. */
export function useInvitePreview(initialCode: string | undefined) {
  const { functionClient } = useServices();
  const { user } = useSession();
  const [state, setState] = useState<PreviewState>({ pendingCode: initialCode });
  const { pendingCode: code, preview, errorCode } = state;

  useEffect(() => {
    if (!code || !user) return;
    const controller = new AbortController();
    functionClient.callFunction('previewInvite', { code }, controller.signal).then(
      ({ inviterName }) => setState({ preview: { code, inviterName } }),
      (error: unknown) => {
        if (!controller.signal.aborted) setState({ errorCode: getRequestErrorCode(error) });
      },
    );
    return () => controller.abort();
  }, [functionClient, code, user]);

  return {
    preview,
    errorCode,
    isPending: code !== undefined,
    loadPreview: (pendingCode: string) => setState({ pendingCode }),
    clearPreview: () => setState({}),
  };
}
