import type { DOMProps } from 'expo/dom';

/** Allows only the bundled files, or the development server that served the page. */
const CONTENT_SECURITY_POLICY = "default-src 'self' file: 'unsafe-inline' 'unsafe-eval'";

const ADD_POLICY_SCRIPT = `document.head.append(Object.assign(document.createElement('meta'), {
  httpEquiv: 'Content-Security-Policy',
  content: ${JSON.stringify(CONTENT_SECURITY_POLICY)},
}));`;

/** Returns the props of one web view that stays on the editor's page and loads nothing remote. */
export function createEditorWebViewProps(platform: string): DOMProps {
  let pageUrl: string | undefined;

  return {
    // On Android, react-native-webview can supply the initial props after the page has read them,
    // which leaves the editor blank. Expo's web view supplies them synchronously.
    useExpoDOMWebView: platform === 'android',
    injectedJavaScript: ADD_POLICY_SCRIPT,
    onLoadStart({ nativeEvent }) {
      pageUrl ??= nativeEvent.url;
    },
    // `originWhitelist` cannot do this: it opens a rejected URL in the system browser.
    onShouldStartLoadWithRequest: ({ url }) => pageUrl === undefined || url === pageUrl,
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
    // The page has its own scroll container, and Screen applies the insets.
    scrollEnabled: false,
    contentInsetAdjustmentBehavior: 'never',
    hideKeyboardAccessoryView: true,
    keyboardDisplayRequiresUserAction: false,
  };
}
