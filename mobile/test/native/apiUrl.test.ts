import Config from 'react-native-config';
import { getApiUrl } from '../../src/platform/native/apiUrl';
import { setPlatform } from './platform';

jest.mock('react-native-config', () => ({}));

function configureBuild(buildType: 'debug' | 'release', apiUrl: string | undefined) {
  Object.assign(globalThis, { __DEV__: buildType === 'debug' });
  Config.API_URL = apiUrl;
}

test.each([
  ['android', 'http://10.0.2.2:8000'],
  ['ios', 'http://localhost:8000'],
] as const)('a debug build for %s without API_URL uses the dev server', (platform, expectedUrl) => {
  setPlatform(platform);
  configureBuild('debug', undefined);

  expect(getApiUrl()).toBe(expectedUrl);
});

test.each([
  ['debug', 'http://laptop.local:8000'],
  ['release', 'https://api.example.com'],
] as const)('a %s build accepts %s', (buildType, apiUrl) => {
  configureBuild(buildType, apiUrl);

  expect(getApiUrl()).toBe(apiUrl);
});

test.each([undefined, 'http://api.example.com'])('a release build refuses API_URL=%s', apiUrl => {
  configureBuild('release', apiUrl);

  expect(getApiUrl).toThrow('API_URL must start with https://');
});
