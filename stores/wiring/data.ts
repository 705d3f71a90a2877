export const dataCollections = [];
