const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Without it, Android 16 ignores `orientation` on tablets and foldables. */
const RESIZABILITY_PROPERTY = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/** Keeps Android from rotating or mirroring the layout, either of which would move timed stimuli. */
module.exports = function withFixedLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    application.property = [{ $: { 'android:name': RESIZABILITY_PROPERTY, 'android:value': 'true' } }];
    return modConfig;
  });
};
