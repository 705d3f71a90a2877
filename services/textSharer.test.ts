import { Share } from 'react-native';

import { textSharer } from './textSharer';

it('opens the share sheet with the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await textSharer.shareText('Invitation');

  expect(share).toHaveBeenCalledWith({ message: 'Invitation' });
});
