import { createFakePartnerClient } from '../fakePartnerClient';
import { createFakeTextSharer } from '../fakeTextSharer';

export function createFakeTogetherServices() {
  return { partnerClient: createFakePartnerClient(), textSharer: createFakeTextSharer() };
}
