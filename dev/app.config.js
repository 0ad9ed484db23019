const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

// Expo Go and the browser use no native configuration, so the plugins and icons stay out.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  version: exp.version,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
  experiments: exp.experiments,
  platforms: [...exp.platforms, 'web']
};
