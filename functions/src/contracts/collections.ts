/** Ids of the collections that clients read. `commitments` and `events` are under a partnership. */
export const COLLECTION_IDS = {
  users: 'users',
  partnerships: 'partnerships',
  commitments: 'commitments',
  events: 'events',
} as const;
