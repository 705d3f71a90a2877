import { createFakeFile } from '~/dev/fakes/fakeFilePicker';
import { createDaylioCsv } from '~/tests/support/importFiles';

import { readImportFile } from './importFile';

it('rejects a file over 20 MB without reading it', async () => {
  const file = { name: 'large.csv', byteCount: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };

  await expect(readImportFile('daylio', file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('rejects text that is not UTF-8', async () => {
  const file = createFakeFile(Buffer.from(createDaylioCsv([{ note: 'Café' }]), 'latin1'));

  await expect(readImportFile('daylio', file)).rejects.toMatchObject({ code: 'invalidEncoding' });
});

it('rejects a note that exceeds a stored value', async () => {
  const file = createFakeFile(createDaylioCsv([{ note: 'a'.repeat(1_000_000) }]));

  await expect(readImportFile('daylio', file)).rejects.toMatchObject({ code: 'noteTooLong' });
});
