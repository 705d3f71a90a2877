import { screen } from 'expo-router/testing-library';

import { FAKE_UID } from '~/dev/fakes/fakeAuthClient';
import { RequestError } from '~/domain/requestErrors';
import { moodEntryStore } from '~/stores/moodEntries';
import { profileStore } from '~/stores/profile';
import { renderSignedIn } from '~/tests/support/chatScreen';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { enterText, pressControl, renderApp, runAction } from '~/tests/support/renderApp';

it('starts no session and calls no function when an anonymous user opens Talk', async () => {
  const { services } = await renderApp({ path: '/talk' });

  expect(services.authClient.store.getState().user).toBeUndefined();
  expect(services.functionClient.calls).toEqual([]);
});

describe('signing in', () => {
  it('offers only the methods that both the server and the phone support', async () => {
    const seed = ({ functionClient, identityProviders }) => {
      const signInMethods = ['google', 'apple'];
      functionClient.handlers.getConfiguration = () => ({ signInMethods, aiProviderName: null });
      delete identityProviders.apple;
    };

    await renderApp({ path: '/sign-in', seed });

    expect(screen.getByRole('button', { name: /^Continue with/ })).toHaveTextContent('Google');
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it('records the uid in the profile', async () => {
    await renderApp({ path: '/sign-in' });

    await pressControl('Continue with Google');

    expect(profileStore.getValue()).toMatchObject({ anonymous: false, authUid: FAKE_UID });
  });

  it('stays anonymous and explains a wrong code', async () => {
    const { services } = await renderApp({ path: '/sign-in' });
    const { handlers } = services.functionClient;
    handlers.sendEmailCode = () => ({});
    handlers.verifyEmailCode = () => Promise.reject(new RequestError('invalidCode'));
    await pressControl('Continue with Email code');
    enterText('Email', 'user@example.com');
    await pressControl('Send code');

    await runAction(() => enterText('6-digit code', '123 456'));

    expect(screen.getByText(/That code is wrong/)).toBeOnTheScreen();
    expect(profileStore.getValue().anonymous).toBe(true);
  });

  it('leaves Crisis open when sign-in completes behind it', async () => {
    const { services, getPathname } = await renderApp({ path: '/sign-in' });
    let resolveCredentials;
    services.identityProviders.google = () =>
      new Promise((resolve) => (resolveCredentials = resolve));
    await pressControl('Continue with Google');
    await pressControl('Get help now');

    await runAction(() => resolveCredentials({}));

    expect([profileStore.getValue().authUid, getPathname()]).toEqual([FAKE_UID, '/crisis']);
  });
});

describe('account page', () => {
  const renderAccount = () =>
    renderSignedIn({
      path: '/settings/account',
      seed: () => moodEntryStore.save(createMoodEntry()),
    });

  it('keeps local records after signing out', async () => {
    await renderAccount();

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(profileStore.getValue()).toMatchObject({ anonymous: true, authUid: undefined });
    expect(moodEntryStore.getRecords()).toHaveLength(1);
  });

  it('stays signed in when the deletion fails', async () => {
    await renderAccount();

    await pressControl('Delete account');
    await pressControl('Delete my account');

    expect(screen.getByText(/We couldn’t reach/)).toBeOnTheScreen();
    expect(profileStore.getValue().authUid).toBe(FAKE_UID);
  });

  it('continues to a separate confirmation for local data', async () => {
    const { services, getPathname } = await renderAccount();
    services.functionClient.handlers.deleteAccount = () => ({});

    await pressControl('Delete account');
    await pressControl(/this phone’s data too/, 'checkbox');
    await pressControl('Delete my account');

    expect(getPathname()).toBe('/settings/delete-data');
    expect(moodEntryStore.getRecords()).toHaveLength(1);
  });
});
