import type { StoredRecord } from '~/domain/records';

import { moodEntryStore } from './moodEntries';
import type { Collection } from './persistence/Collection';
import { profileStore } from './profile';
import { accountCollections } from './wiring/account';
import { dataCollections } from './wiring/data';
import { libraryCollections } from './wiring/library';
import { planningCollections } from './wiring/planning';
import { reflectionCollections } from './wiring/reflection';
import { togetherCollections } from './wiring/together';

/** Every collection, in loading order. Hydration, export and restore iterate over this list. */
export const collections: readonly Collection<StoredRecord>[] = [
  profileStore,
  moodEntryStore,
  ...planningCollections,
  ...reflectionCollections,
  ...libraryCollections,
  ...accountCollections,
  ...togetherCollections,
  ...dataCollections,
];
