import { Linking } from 'react-native';

import { createLinkOpener } from './linkOpener';

it('removes separators from a dialled number', async () => {
  await createLinkOpener('ios').dialNumber('+1 (555) 010-0199');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+15550100199');
});

it.each([
  ['ios', 'sms:741741&body=HOME'],
  ['android', 'sms:741741?body=HOME'],
])('pre-fills a text message on %s', async (platform, expectedUrl) => {
  await createLinkOpener(platform).composeSms('741741', 'HOME');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
