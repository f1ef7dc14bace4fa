const { expo } = require('@certspar/app/app.json');

// The app's own settings, seen from this folder, with the browser preview added.
const settings = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../app/assets/'));

module.exports = {
  ...settings,
  platforms: [...settings.platforms, 'web'],
  plugins: [...settings.plugins, 'expo-notifications'],
  web: { output: 'single', favicon: settings.icon },
};
