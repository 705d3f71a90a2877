import { shareAsync } from 'expo-sharing';

import { fileSharer } from './fileSharer';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  async printToFileAsync({ html }) {
    mockFiles.set('cache/Print/random.pdf', html);
    return { uri: 'cache/Print/random.pdf' };
  },
}));
jest.mock('expo-file-system', () => {
  const listUris = (prefix) => [...mockFiles.keys()].filter((uri) => uri.startsWith(prefix));
  function Entry(...segments) {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    return {
      uri,
      exists: listUris(uri).length > 0,
      create() {},
      write: (text, { append }) =>
        mockFiles.set(uri, ((append && mockFiles.get(uri)) || '') + text),
      move: async (destination) => mockFiles.set(destination.uri, mockFiles.get(uri)).delete(uri),
      delete: () => listUris(uri).forEach((fileUri) => mockFiles.delete(fileUri)),
    };
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => mockFiles.clear());

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { name: uri.split('/').at(-1), mimeType, text: mockFiles.get(uri) };
}

it('shares the appended text and keeps the file', async () => {
  const file = fileSharer.createJsonFile('export.json');
  await file.appendText('{');
  await file.appendText('}');

  await file.share();

  expect(getSharedFile()).toEqual({
    name: 'export.json',
    mimeType: 'application/json',
    text: '{}',
  });
});

it('shares a printed PDF under fileName', async () => {
  await fileSharer.sharePdf('summary.pdf', 'page');

  expect(getSharedFile()).toEqual({
    name: 'summary.pdf',
    mimeType: 'application/pdf',
    text: 'page',
  });
});

it('clears shared and picked files, and keeps the assets of the app', async () => {
  mockFiles.set('cache/DocumentPicker/copy.csv', '').set('cache/ExponentAsset-font.ttf', '');
  await fileSharer.sharePdf('summary.pdf', 'page');

  await fileSharer.clearCache();

  expect([...mockFiles.keys()]).toEqual(['cache/ExponentAsset-font.ttf']);
});
