const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const MASCOT_POSES = ['idle', 'focus', 'break', 'success'];

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'TaneWidgets',
  displayName: config.name,
  bundleIdentifier: '.widgets',
  // Buttons in widgets need iOS 17.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  // For the widget gallery, and for widgets that have no snapshot yet.
  colors: {
    $accent: { light: '#5F45D8', dark: '#B69CFF' },
    $widgetBackground: { light: '#FFFFFF', dark: '#14162E' },
  },
  images: Object.fromEntries(
    MASCOT_POSES.map((pose) => [`mascot-${pose}`, { '3x': `../../assets/widgets/mascot-${pose}.png` }]),
  ),
});
