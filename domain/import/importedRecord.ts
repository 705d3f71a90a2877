/** `updatedAt` of an imported record. It precedes every edit, so a merge never overwrites one. */
export const IMPORTED_UPDATED_AT = new Date(0).toISOString();
