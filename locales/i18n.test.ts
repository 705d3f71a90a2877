import { createInstance } from 'i18next';

import { en } from './en';

afterEach(() => jest.restoreAllMocks());

it('selects plural forms without Intl.PluralRules, as on Hermes', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });

  expect([1, 2].map((count) => t('mood.frequent.count', { count }))).toEqual(['Once', '2 times']);
});
