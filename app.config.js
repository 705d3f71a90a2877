/** Returns the variable `name`. Only a production build requires it: `npm run dev` has its own. */
function readRequiredVariable(name) {
  const value = process.env[name];
  if (!value && process.env.NODE_ENV === 'production') {
    throw new Error(`${name} must be set for a production build. See docs/deployment.md.`);
  }
  return value;
}

module.exports = ({ config }) => ({
  ...config,
  extra: {
    ...config.extra,
    firebase: {
      apiKey: readRequiredVariable('FIREBASE_API_KEY'),
      projectId: readRequiredVariable('FIREBASE_PROJECT_ID'),
      appId: readRequiredVariable('FIREBASE_APP_ID'),
    },
    functionsUrl: readRequiredVariable('FUNCTIONS_URL'),
  },
});
