const { expo } = require('../app.json');

const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};
