module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Rewrites imports so that a release bundles only the Paper components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
