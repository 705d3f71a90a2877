import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

beforeEach(() => requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true }));

it('reports a denied permission', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos(3)).toEqual({ status: 'denied' });
});

it('returns the URIs from a picker that is limited to maxCount', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'cache/a.jpg' }] });

  expect(await photoPicker.pickPhotos(3)).toEqual({ status: 'selected', uris: ['cache/a.jpg'] });
  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(3);
});

it('returns no URI when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(3)).toEqual({ status: 'selected', uris: [] });
});
