import { flattenObject } from 'es-toolkit/object/flattenObject';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';

const KEY_LITERAL = new RegExp(
  `['\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{.*?\\})+)['\`]`,
  'g',
);

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** A placeholder matches one segment. A literal also matches its plural forms and nested keys. */
function createKeyPattern(keyLiteral) {
  const segments = keyLiteral.split(/\$\{.*?\}/).map((text) => text.replaceAll('.', '\\.'));
  return new RegExp(`^${segments.join('[^.]*')}($|[._])`);
}

it('has no translation key that the source never refers to', () => {
  const source = ['app', 'components', 'hooks', 'services', 'utils'].flatMap(readSources).join();
  const patterns = [...source.matchAll(KEY_LITERAL)].map((match) => createKeyPattern(match[1]));

  const keys = Object.keys(flattenObject(en));

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
