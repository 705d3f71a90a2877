import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { registerApp } from '~/registerApp';
import { createServices } from '~/services/createServices';

import { LOOPBACK_HOST } from './backend/addresses';
import { createDevConfig } from './createDevConfig';
import { addSampleData, SAMPLE_SIZES } from './sampleData/addSampleData';

// The emulators run on the machine that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;

registerApp(createServices(createDevConfig(host)));

void registerDevMenuItems([
  { name: 'Add three months of sample data', callback: () => addSampleData(SAMPLE_SIZES.months) },
  { name: 'Add ten years of sample data', callback: () => addSampleData(SAMPLE_SIZES.years) },
]);
