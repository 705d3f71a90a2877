import createAppConfig from '~/app.config';
import { expo } from '~/app.json';
import { redirectSystemPath } from '~/app/+native-intent';

function createConfig(variables) {
  jest.replaceProperty(process, 'env', variables);
  return createAppConfig({ config: expo });
}

afterEach(() => jest.restoreAllMocks());

it('configures no optional method from empty variables', () => {
  const { extra } = createConfig({ GOOGLE_IOS_CLIENT_ID: '', PASSKEY_RP_ID: '' });

  expect([extra.googleClients, extra.passkeyDomain]).toEqual([{}, undefined]);
});

it('associates the iOS app with the passkey domain', () => {
  const { ios } = createConfig({ PASSKEY_RP_ID: 'example.com' });

  expect(ios.associatedDomains).toEqual(['webcredentials:example.com']);
});

it("registers the scheme of Google's redirect on Android", () => {
  const { android } = createConfig({ GOOGLE_ANDROID_CLIENT_ID: 'client' });

  expect(android.intentFilters[0].data).toEqual([{ scheme: 'app.cirro.companion' }]);
});

it("keeps Google's redirect from the router", () => {
  const { extra } = createConfig({ GOOGLE_ANDROID_CLIENT_ID: 'client' });
  const path = `${extra.googleClients.android.redirectUri}?code=code`;

  expect(redirectSystemPath({ path })).toBeNull();
});

it('passes other links to the router', () => {
  expect(redirectSystemPath({ path: 'cirro://crisis' })).toBe('cirro://crisis');
});
