import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { SERVICE_TYPE } from '@/protocol/constants';

import { prebuildIos } from './prebuild';

type IosProject = Awaited<ReturnType<typeof prebuildIos>>;

const ALL_ORIENTATIONS = [
  'UIInterfaceOrientationPortrait',
  'UIInterfaceOrientationPortraitUpsideDown',
  'UIInterfaceOrientationLandscapeLeft',
  'UIInterfaceOrientationLandscapeRight',
];

describe('the iOS project', () => {
  let project: IosProject;

  before(async () => {
    project = await prebuildIos({ bundleIdentifier: 'com.example.cuelight' });
  });

  test("declares the bridge's Bonjour service type", () => {
    assert.deepEqual(project.infoPlist.NSBonjourServices, [`_${SERVICE_TYPE}._tcp`]);
  });

  test('asks only for local network access', () => {
    const keys = Object.keys(project.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(keys, ['NSLocalNetworkUsageDescription']);
  });

  test('allows cleartext only on the local network', () => {
    assert.deepEqual(project.infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  for (const key of ['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad']) {
    test(`lists every orientation in ${key}`, () => {
      assert.deepEqual(project.infoPlist[key], ALL_ORIENTATIONS);
    });
  }

  test('uses the scene lifecycle', () => {
    assert.ok(project.infoPlist.UIApplicationSceneManifest);
  });

  test('offers to open JSON files', () => {
    assert.deepEqual(project.infoPlist.CFBundleDocumentTypes, [
      {
        CFBundleTypeName: 'Cuelight project',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: ['public.json'],
      },
    ]);
  });

  test('receives a copy of an opened file, which needs no security scope', () => {
    assert.equal(project.infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  });

  test('is entitled to iCloud documents', () => {
    assert.deepEqual(project.entitlements['com.apple.developer.icloud-services'], [
      'CloudDocuments',
    ]);
  });

  for (const key of ['icloud-container-identifiers', 'ubiquity-container-identifiers']) {
    test(`derives ${key} from the bundle identifier`, () => {
      assert.deepEqual(project.entitlements[`com.apple.developer.${key}`], [
        'iCloud.com.example.cuelight',
      ]);
    });
  }

  test('shows its iCloud container in the Files app', () => {
    assert.deepEqual(project.infoPlist.NSUbiquitousContainers, {
      'iCloud.com.example.cuelight': {
        NSUbiquitousContainerIsDocumentScopePublic: true,
        NSUbiquitousContainerName: 'Cuelight',
        NSUbiquitousContainerSupportedFolderLevels: 'None',
      },
    });
  });
});

test('usesIcloudStorage: false leaves no entitlement that needs a paid account', async () => {
  const { entitlements } = await prebuildIos({ usesIcloudStorage: false });

  assert.deepEqual(entitlements, {});
});
