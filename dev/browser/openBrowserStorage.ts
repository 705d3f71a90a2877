import AsyncStorage from '@react-native-async-storage/async-storage';
import { clear, setMany } from 'idb-keyval';

import { openStores } from '~/stores/hydration';
import type { KeyValueStorage } from '~/utils/keyValueStorage';

import { createFakeStorage } from '../fakes/fakeStorage';
import { addSampleData, SAMPLE_SIZES } from '../sampleData/addSampleData';
import { createIndexedDbStorage } from './indexedDbStorage';

const SAMPLE_NAME_KEY = 'sampleName';

// AsyncStorage uses localStorage in a browser, whose 5 MB quota cannot hold ten years of records.
const indexedDbStorage = createIndexedDbStorage();

function isSampleName(name: string | null): name is keyof typeof SAMPLE_SIZES {
  return name !== null && Object.hasOwn(SAMPLE_SIZES, name);
}

/**
 * Returns AsyncStorage, or separate storage with sample data for a tab that was opened with
 * `?sample=<name>`. Sample data never mixes with the records in AsyncStorage.
 */
export async function openBrowserStorage(): Promise<KeyValueStorage> {
  const sampleName = new URLSearchParams(window.location.search).get('sample');

  if (isSampleName(sampleName) && sampleName !== sessionStorage.getItem(SAMPLE_NAME_KEY)) {
    const memoryStorage = createFakeStorage();
    await openStores(memoryStorage);
    await addSampleData(SAMPLE_SIZES[sampleName]);
    await clear();
    await setMany([...memoryStorage.values]);
    sessionStorage.setItem(SAMPLE_NAME_KEY, sampleName);
  }
  return sessionStorage.getItem(SAMPLE_NAME_KEY) ? indexedDbStorage : AsyncStorage;
}
