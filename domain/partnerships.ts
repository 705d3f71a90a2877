import { z } from 'zod';

import { commitmentDocumentSchema } from '~/functions/src/contracts/commitments';
import { partnerEventDocumentSchema } from '~/functions/src/contracts/partnerEvents';
import {
  getPartnerUid,
  partnershipDocumentSchema,
  type PartnershipDocument,
} from '~/functions/src/contracts/partnerships';
import { compareStrings } from '~/utils/arrays';

import { DEFAULT_SHARING, sharingSchema } from './partnerSharing';
import { recordSchema } from './records';

/** A Firestore document. */
export interface ServerDocument<Data> {
  id: string;
  data: Data;
}

const commitmentSchema = commitmentDocumentSchema.extend({ id: z.string() });
const partnerEventSchema = z.object({ id: z.string(), data: partnerEventDocumentSchema });

/** The last known server state of a partnership, with the sharing state that only the phone has. */
export const partnershipSchema = recordSchema.extend({
  ...partnershipDocumentSchema.shape,
  ...sharingSchema.shape,
  ownUid: z.string(),
  partnerUid: z.string(),
  partnerName: z.string(),
  commitments: z.array(commitmentSchema),
  /** The first page of the feed, newest first. */
  events: z.array(partnerEventSchema),
});

export type Partnership = z.infer<typeof partnershipSchema>;
export type Commitment = z.infer<typeof commitmentSchema>;
export type PartnerEvent = z.infer<typeof partnerEventSchema>;

export interface FeedItem {
  partnership: Partnership;
  event: PartnerEvent;
}

export function getMemberName({ members }: PartnershipDocument, memberUid: string): string {
  return members[memberUid]?.displayName ?? '';
}

/** Returns the fields of a Partnership that `document` determines. */
export function getServerFields(document: PartnershipDocument, ownUid: string) {
  const partnerUid = getPartnerUid(document, ownUid);
  return { ...document, ownUid, partnerUid, partnerName: getMemberName(document, partnerUid) };
}

/** Returns a partnership that shares nothing. */
export function buildPartnership(
  { id, data }: ServerDocument<PartnershipDocument>,
  ownUid: string,
): Partnership {
  return {
    ...getServerFields(data, ownUid),
    ...DEFAULT_SHARING,
    id,
    updatedAt: data.createdAt,
    commitments: [],
    events: [],
  };
}

/** Returns the name that partners see, or an empty string if there is no partnership. */
export function getOwnDisplayName([partnership]: readonly Partnership[]): string {
  return partnership ? getMemberName(partnership, partnership.ownUid) : '';
}

/** Returns the latest `itemCount` events of all `partnerships`, newest first. */
export function listRecentFeedItems(
  partnerships: readonly Partnership[],
  itemCount: number,
): FeedItem[] {
  return partnerships
    .flatMap((partnership) => partnership.events.map((event) => ({ partnership, event })))
    .sort((first, second) => compareStrings(second.event.data.at, first.event.data.at))
    .slice(0, itemCount);
}
