const APP_GROUPS_ENTITLEMENT = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'notification-service',
  name: 'HoldfastNotifications',
  bundleIdentifier: '.notifications',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_ENTITLEMENT]: config.ios.entitlements[APP_GROUPS_ENTITLEMENT] },
});
