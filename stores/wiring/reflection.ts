export const reflectionCollections = [];
