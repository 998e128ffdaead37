const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Expo Go and the browser preview use none of the native build settings.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
