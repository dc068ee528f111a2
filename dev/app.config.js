const { createAppConfig } = require('../app.config');

module.exports = {
  ...createAppConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', favicon: '../assets/icon.png' },
};
