import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/**
 * Shows the app's iCloud container in the Files app. Expo adds the container's entitlements, with
 * the same identifier, when `ios.usesIcloudStorage` is true.
 */
const withPublicICloudContainer: ConfigPlugin = (config) => {
  if (!config.ios?.usesIcloudStorage) return config;

  const containerId = `iCloud.${config.ios.bundleIdentifier}`;
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSUbiquitousContainers = {
      [containerId]: {
        NSUbiquitousContainerIsDocumentScopePublic: true,
        NSUbiquitousContainerName: config.name,
        NSUbiquitousContainerSupportedFolderLevels: 'None',
      },
    };
    return plistConfig;
  });
};

export default withPublicICloudContainer;
