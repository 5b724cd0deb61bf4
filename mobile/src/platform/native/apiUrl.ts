import { Platform } from 'react-native';
import Config from 'react-native-config';

const DEV_SERVER_PORT = 8000;
const ANDROID_EMULATOR_HOST_ALIAS = '10.0.2.2';

function getDevServerUrl(): string {
  const host = Platform.OS === 'android' ? ANDROID_EMULATOR_HOST_ALIAS : 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
}

/** Returns API_URL, which the native build reads from mobile/.env. */
export function getApiUrl(): string {
  const apiUrl = Config.API_URL ?? '';
  if (__DEV__) {
    return apiUrl || getDevServerUrl();
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got "${apiUrl}"`);
  }
  return apiUrl;
}
