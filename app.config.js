/** Returns the variable `name`. Only a production build requires it: `npm run dev` has its own. */
function readRequiredVariable(name) {
  const value = process.env[name];
  if (!value && process.env.NODE_ENV === 'production') {
    throw new Error(`${name} must be set for a production build. See docs/deployment.md.`);
  }
  return value;
}

/** Google redirects to a URI whose scheme is `applicationId`. app/+native-intent.tsx matches it. */
function createGoogleClient(clientId, applicationId) {
  return clientId ? { clientId, redirectUri: `${applicationId}:/oauthredirect` } : undefined;
}

module.exports = ({ config }) => {
  const { ios = {}, android = {} } = config;
  const passkeyDomain = process.env.PASSKEY_RP_ID || undefined;
  const googleClients = {
    ios: createGoogleClient(process.env.GOOGLE_IOS_CLIENT_ID, ios.bundleIdentifier),
    android: createGoogleClient(process.env.GOOGLE_ANDROID_CLIENT_ID, android.package),
  };
  const redirectIntentFilter = {
    action: 'VIEW',
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: android.package }],
  };

  return {
    ...config,
    ios: passkeyDomain ? { ...ios, associatedDomains: [`webcredentials:${passkeyDomain}`] } : ios,
    android: googleClients.android
      ? { ...android, intentFilters: [redirectIntentFilter] }
      : android,
    extra: {
      ...config.extra,
      firebase: {
        apiKey: readRequiredVariable('FIREBASE_API_KEY'),
        projectId: readRequiredVariable('FIREBASE_PROJECT_ID'),
        appId: readRequiredVariable('FIREBASE_APP_ID'),
      },
      functionsUrl: readRequiredVariable('FUNCTIONS_URL')?.replace(/\/$/, ''),
      googleClients,
      passkeyDomain,
    },
  };
};
