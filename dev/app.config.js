const { expo } = require('../app.json');

// Plugins and icon paths are relative to the release project, and a dev client needs neither.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../assets/icons/favicon.png') },
};
