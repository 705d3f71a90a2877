import '~/locales/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router's testing library installs this mock, which lacks the exports added here.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  cubicBezier: () => 'linear',
  useReducedMotion: () => true,
}));
// FlashList renders no item until it has measured a layout, and Jest performs none.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]),
  getCalendars: jest.fn(() => [{ firstWeekday: 1, uses24hourClock: false }]),
}));
jest.mock('react-native-webview', () => ({
  WebView: class extends require('react').Component {
    injectJavaScript() {}
    render() {
      return null;
    }
  },
}));
jest.mock('expo-video', () => ({
  VideoView: require('react-native').View,
  useVideoPlayer: jest.fn(),
}));
// DOM components derive their page URL from the dev server, and SourceCode.scriptURL is null under Jest.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://localhost:8200/', bundleLoadedFromServer: false }),
}));
