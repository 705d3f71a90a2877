import { readdirSync } from 'node:fs';

import { Collection } from './persistence/Collection';
import { collections } from './registry';

const listNames = (items) => items.map(({ definition }) => definition.name).sort();

it('lists every collection that a store module exports, each under a unique name', () => {
  const exportedCollections = readdirSync(__dirname)
    .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
    .flatMap((fileName) => Object.values(jest.requireActual(`./${fileName}`)))
    .filter((value) => value instanceof Collection);

  expect([...new Set(listNames(collections))]).toEqual(listNames(exportedCollections));
});
