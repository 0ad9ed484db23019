module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  // Leaves the unused Paper components out of a release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } }
};
