import { AccessibilityInfo } from 'react-native';

/** A browser cannot detect a screen reader, so react-native-web always reports one. */
export function disableScreenReaderDetection(): void {
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
}
