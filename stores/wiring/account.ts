export const accountCollections = [];
