import { AppState, Platform, type AppStateStatus } from 'react-native';

export function setPlatform(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
}

export function emitAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState));
}
