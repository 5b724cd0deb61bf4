import plist from 'simple-plist';
import xcode from 'xcode';
import { displayName, name as appName } from '../../app.json';
import appIconSet from '../../ios/Stayline/Images.xcassets/AppIcon.appiconset/Contents.json';
import launchColorSet from '../../ios/Stayline/Images.xcassets/LaunchBackground.colorset/Contents.json';
import { darkTheme, lightTheme } from '../../src/theme/palettes';
import {
  FONT_FILE_NAMES,
  getProjectPath,
  listProjectDirectory,
  readPngHeader,
  readProjectFile,
} from './projectFiles';

const ASSETS = 'ios/Stayline/Images.xcassets';

function readPlist(fileName: string) {
  return plist.readFileSync<Record<string, unknown>>(getProjectPath(`ios/Stayline/${fileName}`));
}

const infoPlist = readPlist('Info.plist');
const project = new xcode.project(
  getProjectPath('ios/Stayline.xcodeproj/project.pbxproj'),
).parseSync();

describe('Info.plist', () => {
  test('names the app as app.json does', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(displayName);
  });

  test('registers the app:// scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['app'] }]);
  });

  test('allows location updates in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test.each(['WhenInUse', 'Always', 'AlwaysAndWhenInUse'])('explains %s location access', level => {
    expect(infoPlist[`NSLocation${level}UsageDescription`]).toContain('stays on this phone');
  });

  test('forbids cleartext requests to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  test('lists every font of the theme', () => {
    expect(infoPlist.UIAppFonts).toEqual([...FONT_FILE_NAMES].sort());
  });

  test('connects scenes to SceneDelegate', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  test('builds the launch screen from assets that exist', () => {
    expect(infoPlist.UILaunchScreen).toEqual({
      UIColorName: 'LaunchBackground',
      UIImageName: 'LaunchMark',
    });
    expect(listProjectDirectory(ASSETS)).toEqual(
      expect.arrayContaining(['LaunchBackground.colorset', 'LaunchMark.imageset']),
    );
  });
});

describe('the asset catalog', () => {
  test.each(appIconSet.images)('holds an opaque $size icon at $scale for $idiom', image => {
    expect(readPngHeader(`${ASSETS}/AppIcon.appiconset/${image.filename}`)).toEqual({
      width: parseFloat(image.size) * parseFloat(image.scale),
      hasAlpha: false,
    });
  });

  test('gives the launch screen the background of each theme', () => {
    const colors = launchColorSet.colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll('0x', '').toLowerCase(),
    );

    expect(colors).toEqual([lightTheme.colors.background, darkTheme.colors.background]);
  });
});

describe('the Xcode project', () => {
  test.each(listProjectDirectory('ios/Stayline').filter(fileName => fileName.endsWith('.swift')))(
    'compiles %s',
    fileName => {
      const { files } = project.pbxSourcesBuildPhaseObj();

      expect(files.map(file => file.comment)).toContain(`${fileName} in Sources`);
    },
  );

  test.each([...FONT_FILE_NAMES, 'Images.xcassets', 'PrivacyInfo.xcprivacy'])(
    'packages %s',
    fileName => {
      const { files } = project.pbxResourcesBuildPhaseObj();

      expect(files.map(file => file.comment)).toContain(`${fileName} in Resources`);
    },
  );

  test.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', '"com.stayline.app"'],
    ['DEVELOPMENT_TEAM', '"$(STAYLINE_APPLE_TEAM_ID)"'],
  ])('sets %s to %s for a release', (name, expectedValue) => {
    expect(project.getBuildProperty(name, 'Release')).toBe(expectedValue);
  });
});

test('the privacy manifest declares the disk space API of react-native-fs', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual(
    expect.objectContaining({ NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace' }),
  );
});

test('the Podfile links the location permission handlers', () => {
  expect(readProjectFile('ios/Podfile')).toContain(
    "setup_permissions(['LocationAccuracy', 'LocationAlways', 'LocationWhenInUse'])",
  );
});

test('SceneDelegate renders the component that index.js registers', () => {
  expect(readProjectFile('ios/Stayline/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});
