const { join } = require('node:path');

// React Compiler covers the code that renders again on frequent touches. Compiling the rest would
// add bytecode to screens that mostly render once.
const COMPILED_DIRECTORIES = [
  'src/app/navigation',
  'src/screens/encyclopedia',
  'src/screens/my-data',
  'src/screens/navigate',
  'src/screens/questions',
  'src/features/identification/state',
  'src/features/species-search',
  'src/shared/ui/composites'
].map((directory) => join(__dirname, directory));

module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': { sources: COMPILED_DIRECTORIES } }]],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  // Leaves the unused Paper components out of a release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } }
};
