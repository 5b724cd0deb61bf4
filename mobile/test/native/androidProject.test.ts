import { XMLParser } from 'fast-xml-parser';
import { displayName, name as appName } from '../../app.json';
import { RESTART_TASK_NAME } from '../../src/platform/native/location/foregroundService';
import { NOTIFICATION_ICON } from '../../src/platform/native/notificationIcon';
import { brandColors, darkTheme, lightTheme } from '../../src/theme/palettes';
import {
  FONT_FILE_NAMES,
  listProjectDirectory,
  readPngHeader,
  readProjectFile,
} from './projectFiles';

jest.mock('react-native-background-actions', () => ({}));

const RESOURCES = 'android/app/src/main/res';

function readXml(relativePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readProjectFile(relativePath), true);
}

const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');
const appGradle = readProjectFile('android/app/build.gradle');

describe('the manifest', () => {
  test.each([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ])('declares the %s permission', permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
    });
  });

  test('removes the external storage permission of react-native-fs', () => {
    expect(manifest['uses-permission']).toContainEqual({
      name: 'android.permission.WRITE_EXTERNAL_STORAGE',
      node: 'remove',
    });
  });

  test('excludes the app data from backups', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  test('keeps a phone in portrait, where no system bar is beside the content', () => {
    expect(manifest.application.activity.screenOrientation).toBe('portrait');
  });

  test('opens app:// links through an intent filter of their own', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: [
        { name: 'android.intent.category.DEFAULT' },
        { name: 'android.intent.category.BROWSABLE' },
      ],
      data: { scheme: 'app' },
    });
  });

  test('declares the tracking service as a private location service', () => {
    expect(manifest.application.service).toEqual({
      name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      exported: 'false',
      foregroundServiceType: 'location',
    });
  });

  test.each(['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED'])('calls the receiver on %s', action => {
    expect(manifest.application.receiver['intent-filter'].action).toContainEqual({
      name: `android.intent.action.${action}`,
    });
  });
});

describe('the resources', () => {
  test('name the app as app.json does', () => {
    const { resources } = readXml(`${RESOURCES}/values/strings.xml`);

    expect(resources.string).toContainEqual({ name: 'app_name', '#text': displayName });
  });

  test.each([
    ['values', lightTheme],
    ['values-night', darkTheme],
  ])('use the colors of the theme in %s', (directory, { colors }) => {
    const { resources } = readXml(`${RESOURCES}/${directory}/colors.xml`);

    expect(resources.color).toContainEqual({ name: 'background', '#text': colors.background });
    expect(resources.color).toContainEqual({ name: 'primary', '#text': colors.primary });
  });

  test.each([
    ['mipmap', 'ic_launcher', 48],
    ['mipmap', 'ic_launcher_round', 48],
    ['mipmap', 'ic_launcher_foreground', 108],
    ['drawable', NOTIFICATION_ICON.name, 24],
  ])('hold %s/%s in every density', (type, name, sizeDp) => {
    const widths = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(
      density => readPngHeader(`${RESOURCES}/${type}-${density}/${name}.png`).width,
    );

    expect(widths).toEqual([1, 1.5, 2, 3, 4].map(scale => sizeDp * scale));
  });

  test('give the adaptive icon a monochrome layer', () => {
    const icon = readXml(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)['adaptive-icon'];

    expect(Object.keys(icon)).toEqual(['background', 'foreground', 'monochrome']);
  });

  test('tint the notification icon in the brand color', () => {
    expect(NOTIFICATION_ICON.color).toBe(brandColors.green);
  });
});

describe('the build', () => {
  test('packages every font of the theme', () => {
    expect(appGradle).toContain('assets.srcDir "../../assets"');
    expect(listProjectDirectory('assets/fonts')).toEqual(expect.arrayContaining(FONT_FILE_NAMES));
  });

  test('compiles mobile/.env into the app', () => {
    expect(appGradle).toMatch(/^apply from: .*dotenv\.gradle"$/m);
  });

  test('signs only the debug build with the debug key', () => {
    expect(appGradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=50$/m,
    );
  });

  test('renders the component that index.js registers', () => {
    const mainActivity = readProjectFile(
      'android/app/src/main/java/com/stayline/app/MainActivity.kt',
    );

    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
  });
});

describe('the patch for the installed background-actions', () => {
  const { version } = require('react-native-background-actions/package.json');
  const patch = readProjectFile(`patches/react-native-background-actions+${version}.patch`);

  test('handles a revoked location permission', () => {
    expect(patch).toMatch(/^\+.*catch \(SecurityException/m);
  });

  test('restarts the service with the task that the app registers', () => {
    expect(patch).toContain(`RESTART_TASK_NAME = "${RESTART_TASK_NAME}"`);
  });
});
