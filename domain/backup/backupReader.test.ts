import { createFakeFile } from '~/dev/fakes/fakeFilePicker';

import { readBackup } from './backupReader';

const BACKUP = {
  format: 'cirro-export',
  formatVersion: 1,
  exportedAt: '2026-06-04T13:00:00.000Z',
  collections: { moodEntries: [{ note: 'Café' }] },
  photos: [{ name: 'photo.jpg', jpegBase64: '/9j/' }],
  isComplete: true,
};
const TEXT = JSON.stringify(BACKUP);

it.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['indentation and CRLF', JSON.stringify(BACKUP, null, 2).replaceAll('\n', '\r\n')],
  ['escaped slashes', TEXT.replaceAll('/', '\\/')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
])('reads a file with %s', async (_, text) => {
  expect(await readBackup(createFakeFile(text), 1)).toMatchObject({
    collections: { moodEntries: [{ note: 'Café' }] },
    photoNames: ['photo.jpg'],
  });
});

it.each([
  ['an empty file', '', 'unrecognizedFormat'],
  ['a CSV file', 'full_date,time,mood', 'unrecognizedFormat'],
  ['the JSON of another app', '{"items":[]}', 'unrecognizedFormat'],
  ['a newer format version', '{"format":"cirro-export","formatVersion":2}', 'newerVersion'],
  ['a truncated file', TEXT.slice(0, -25), 'damaged'],
  ['invalid photo data', TEXT.replace('/9j/', '/9j?'), 'damaged'],
  ['a photo name with a path', TEXT.replace('photo.jpg', '../photo.jpg'), 'damaged'],
])('rejects %s', async (_, text, code) => {
  await expect(readBackup(createFakeFile(text), 1)).rejects.toMatchObject({ code });
});

it('rejects a file over 2 GB without reading it', async () => {
  const file = { name: 'large.json', byteCount: 2_000_000_001, readBytes: jest.fn() };

  await expect(readBackup(file, 1)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});
