import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

function mockSelection(bytes) {
  const handle = {
    offset: 0,
    readBytes: jest.fn((length) => bytes.slice(handle.offset, handle.offset + length)),
    close: jest.fn(),
  };
  File.mockImplementation(() => ({ size: bytes.length, open: () => handle }));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'moods.csv', uri: 'cache/copy.csv' }] });
  return handle;
}

it('returns undefined when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeUndefined();
});

it('returns the name and size without reading', async () => {
  const handle = mockSelection([1, 2, 3]);

  expect(await filePicker.pickFile()).toMatchObject({ name: 'moods.csv', byteCount: 3 });
  expect(handle.readBytes).not.toHaveBeenCalled();
});

it('reads a range and closes the handle', async () => {
  const handle = mockSelection([1, 2, 3, 4]);
  const file = await filePicker.pickFile();

  expect(await file.readBytes(1, 2)).toEqual([2, 3]);
  expect(handle.close).toHaveBeenCalledTimes(1);
});
