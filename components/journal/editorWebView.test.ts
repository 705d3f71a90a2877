import { createEditorWebViewProps } from './editorWebView';

const PAGE_URL = 'file:///android_asset/www.bundle/editor.html';

it('allows the first page load', () => {
  expect(createEditorWebViewProps('ios').onShouldStartLoadWithRequest({ url: PAGE_URL })).toBe(
    true,
  );
});

it.each([
  [PAGE_URL, true],
  ['https://example.com/', false],
  ['file:///data/other.html', false],
])('answers a later navigation to %s with %p', (url, expected) => {
  const webViewProps = createEditorWebViewProps('ios');
  webViewProps.onLoadStart({ nativeEvent: { url: PAGE_URL } });

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
