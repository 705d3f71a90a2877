import { readFile } from 'node:fs/promises';

import { pressControl } from './app';

export async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Presses the control `name`, and returns the text of the file that it downloads. */
export async function downloadText(page, name) {
  const download = page.waitForEvent('download');
  await pressControl(page, name);
  return readFile(await (await download).path(), 'utf8');
}
