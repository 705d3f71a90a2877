import { partnershipStore } from '../partnerships';

export const togetherCollections = [partnershipStore];
