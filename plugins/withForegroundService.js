const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE', 'WAKE_LOCK'];

/** The type is `specialUse`, because Android 15 stops a `dataSync` service after six hours. */
const SERVICE_DECLARATION = {
  $: {
    'android:name': SERVICE_NAME,
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Keeps remote terminal sessions and the approval inbox connected',
      },
    },
  ],
};

/** Adds the service type and permissions that react-native-background-actions leaves out. */
module.exports = function withForegroundService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    application.service = [...otherServices, SERVICE_DECLARATION];
    AndroidConfig.Permissions.ensurePermissions(manifest, PERMISSIONS);
    return manifestConfig;
  });
};
