const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

const withoutFirebaseStart = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * expo-notifications sets the app up for push, which local reminders do not need. List this plugin
 * before it: the plugin listed first has the last word.
 */
module.exports = (config) => withoutFirebaseStart(withoutPushEntitlement(config));
