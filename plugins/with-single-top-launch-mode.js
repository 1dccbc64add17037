const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Sets the main activity's launch mode to `singleTop`. With Expo's default, `singleTask`, returning
 * from a banking app destroys the Play purchase activity and cancels the purchase.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSingleTopLaunchMode = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    mainActivity.$['android:launchMode'] = 'singleTop';
    return manifestConfig;
  });

module.exports = withSingleTopLaunchMode;
