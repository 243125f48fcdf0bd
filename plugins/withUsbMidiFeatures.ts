import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const FEATURE_NAMES = ['android.software.midi', 'android.hardware.usb.host'];

/** Declares the features of modules/usb-midi as optional: a device without them still has Wi-Fi. */
const withUsbMidiFeatures: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !FEATURE_NAMES.includes(feature.$['android:name']),
    );
    const usbMidiFeatures = FEATURE_NAMES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' as const },
    }));
    manifest['uses-feature'] = [...otherFeatures, ...usbMidiFeatures];
    return manifestConfig;
  });

export default withUsbMidiFeatures;
