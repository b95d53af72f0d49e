// Ships only the Paper components that the app imports.
const paperByComponent = [
  'react-native-paper/babel',
  { mappings: require.resolve('./scripts/run/paperImports') },
];

module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return { presets: ['babel-preset-expo'], env: { production: { plugins: [paperByComponent] } } };
};
