export const libraryCollections = [];
