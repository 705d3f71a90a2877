import { useEffect, useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import type { PartnerEvent, Partnership } from '~/domain/partnerships';
import type { RequestErrorCode } from '~/domain/requestErrors';
import { FEED_PAGE_SIZE } from '~/functions/src/contracts/partnerEvents';

/**
 * The feed of one partnership. The first page is the stored one. More pages extend one live query,
 * because an event on any page can be deleted or move to the top.
 */
export function usePartnerFeed({ id, events: firstPage }: Partnership) {
  const { partnerClient } = useServices();
  const [request, setRequest] = useState<{ pageCount: number }>();
  const [result, setResult] = useState<{ pageCount: number; events: PartnerEvent[] }>();
  const [errorCode, setErrorCode] = useState<RequestErrorCode>();
  const { pageCount, events } = result ?? { pageCount: 1, events: firstPage };

  useEffect(() => {
    if (!request) return;
    return partnerClient.subscribeToFeed(id, request.pageCount, {
      onData(documents) {
        setErrorCode(undefined);
        setResult({ pageCount: request.pageCount, events: documents });
      },
      onError: setErrorCode,
    });
  }, [partnerClient, id, request]);

  function loadNextPage() {
    setErrorCode(undefined);
    setRequest({ pageCount: pageCount + 1 });
  }

  const isPageMissing = request !== undefined && request.pageCount > pageCount;
  return {
    events,
    hasNextPage: events.length === pageCount * FEED_PAGE_SIZE,
    isLoading: isPageMissing && !errorCode,
    errorCode: isPageMissing ? errorCode : undefined,
    loadNextPage,
  };
}
