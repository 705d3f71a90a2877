// Checks the output of `npm run export:native`.
import assert from 'node:assert';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './childProcesses';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const MAX_BYTECODE_BYTES = 9_500_000;

function readJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const bundlePath: string = readJson('metadata.json').fileMetadata[platform].bundle;
  const modulePaths: string[] = readJson(`${bundlePath}.map`).sources;
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  console.log(`${platform}: ${modulePaths.length} modules, ${byteCount} bytes of bytecode`);

  // Confirms the path format on which the next assertion relies.
  assert(modulePaths.includes('/index.tsx'), `${platform} bundle must contain /index.tsx`);
  assert.deepStrictEqual(
    modulePaths.filter((modulePath) => /^\/(dev|tests)\//.test(modulePath)),
    [],
  );
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
  );
}
