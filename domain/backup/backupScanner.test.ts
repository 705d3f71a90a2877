import { createFakeFile } from '~/dev/fakes/fakeFilePicker';

import { scanBackup } from './backupScanner';

async function scanDocument(document, chunkByteCount) {
  const parts = [];
  const photos = [];
  const visitor = {
    onRecordText: (text) => parts.push(text),
    onPhoto: (text) => photos.push(text),
  };
  await scanBackup(createFakeFile(JSON.stringify(document)), visitor, chunkByteCount);
  return { document: JSON.parse(parts.join('')), photos };
}

it.each([1, 7, 300, 10_000])('separates the photos with chunks of %i bytes', async (byteCount) => {
  const note = 'źle 😢 '.repeat(100);
  const photos = ['AAAA'.repeat(200), 'BBBB'];
  const document = { note, photos: photos.map((jpegBase64) => ({ jpegBase64 })) };

  expect(await scanDocument(document, byteCount)).toEqual({
    document: { note, photos: [{ jpegBase64: '' }, { jpegBase64: '' }] },
    photos,
  });
});

it('keeps a note that quotes the photo key', async () => {
  const document = { note: '{"jpegBase64":"AAAA"}' };

  expect(await scanDocument(document, 5)).toEqual({ document, photos: [] });
});
