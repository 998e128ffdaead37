module.exports = {
  name: 'Sitepano',
  slug: 'sitepano',
  scheme: 'sitepano',
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
};
