import {
  getFirestore,
  Timestamp,
  type CollectionReference,
  type Query,
} from 'firebase-admin/firestore';

import type { ReportReason } from './contracts/chat.ts';
import { COLLECTION_IDS } from './contracts/collections.ts';
import type { CommitmentDocument } from './contracts/commitments.ts';
import type { PartnerEventDocument } from './contracts/partnerEvents.ts';
import type { PartnershipDocument } from './contracts/partnerships.ts';
import type { UserDocument } from './contracts/users.ts';

/** A TTL policy deletes the document after `deleteAt`, typically within a day. */
interface ExpiringDocument {
  deleteAt: Timestamp;
}

interface SignInCodeDocument extends ExpiringDocument {
  codeHash: string;
  attemptCount: number;
}

interface PasskeyChallengeDocument extends ExpiringDocument {
  challenge: string;
  /** The registering user, or null for a sign-in. */
  uid: string | null;
}

export interface PasskeyDocument {
  uid: string;
  credentialId: string;
  /** COSE key in base64url. */
  publicKey: string;
  counter: number;
  emailHash: string | null;
  createdAt: string;
  lastUsedAt: string | null;
}

interface InviteDocument extends ExpiringDocument {
  inviterUid: string;
  isUsed: boolean;
  createdAt: string;
  expiresAt: string;
}

interface RateLimitDocument extends ExpiringDocument {
  subjectHash: string;
  requestCount: number;
}

interface TokenRevocationDocument extends ExpiringDocument {
  minAuthTimeSeconds: number;
}

interface ReplyReportDocument extends ExpiringDocument {
  reason: ReportReason;
  model: string;
  createdAt: string;
}

function getCollection<Document>(...pathSegments: string[]) {
  return getFirestore().collection(pathSegments.join('/')) as CollectionReference<Document>;
}

const { users, partnerships, commitments, events } = COLLECTION_IDS;

export const getUsers = () => getCollection<UserDocument>(users);
export const getPartnerships = () => getCollection<PartnershipDocument>(partnerships);
export const getCommitments = (partnershipId: string) =>
  getCollection<CommitmentDocument>(partnerships, partnershipId, commitments);
export const getEvents = (partnershipId: string) =>
  getCollection<PartnerEventDocument>(partnerships, partnershipId, events);
export const getInvites = () => getCollection<InviteDocument>('invites');
export const getSignInCodes = () => getCollection<SignInCodeDocument>('signInCodes');
export const getPasskeys = () => getCollection<PasskeyDocument>('passkeys');
export const getPasskeyChallenges = () =>
  getCollection<PasskeyChallengeDocument>('passkeyChallenges');
export const getRateLimits = () => getCollection<RateLimitDocument>('rateLimits');
export const getTokenRevocations = () => getCollection<TokenRevocationDocument>('tokenRevocations');
export const getReplyReports = () => getCollection<ReplyReportDocument>('replyReports');

export function createExpiryTimestamp(lifetimeMs: number): Timestamp {
  return Timestamp.fromMillis(Date.now() + lifetimeMs);
}

export function isExpired(document: ExpiringDocument): boolean {
  return document.deleteAt.toMillis() <= Date.now();
}

export async function deleteQueryResults(query: Query<unknown>): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
}
