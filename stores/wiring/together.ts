export const togetherCollections = [];
