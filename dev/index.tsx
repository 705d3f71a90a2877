// Must be the first import: see registerApp.
import '../registerApp';

import { Platform } from 'react-native';

// `require` defers evaluation: the device services import libraries that throw in a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./browser/startBrowserPreview');
else require('./startDevelopmentBuild');
