export const planningCollections = [];
