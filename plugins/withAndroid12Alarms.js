const { withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.SCHEDULE_EXACT_ALARM';

/** Android 12 rings late without this permission. From 13 on, USE_EXACT_ALARM takes its place. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter((entry) => entry.$['android:name'] !== NAME);
    manifest['uses-permission'] = [...others, { $: { 'android:name': NAME, 'android:maxSdkVersion': '32' } }];
    return mod;
  });
