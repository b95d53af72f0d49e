// Where Paper's Babel plugin finds each export. Its own list lacks the themes,
// and one import that it cannot place brings in all of Paper.
const paper = require('react-native-paper/lib/mappings.json');

const themes = ['MD3LightTheme', 'MD3DarkTheme'].map((name) => [
  name,
  { path: 'lib/module/styles/themes', name },
]);

module.exports = { ...paper, mappings: { ...paper.mappings, ...Object.fromEntries(themes) } };
