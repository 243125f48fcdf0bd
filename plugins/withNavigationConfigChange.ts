import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Adds `navigation` to `android:configChanges`. Without it, Android recreates the activity when a
 * Bluetooth pedal or keyboard connects, in the middle of a show.
 */
const withNavigationConfigChange: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const configChanges = new Set(activity.$['android:configChanges']?.split('|'));
    configChanges.add('navigation');
    activity.$['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });

export default withNavigationConfigChange;
