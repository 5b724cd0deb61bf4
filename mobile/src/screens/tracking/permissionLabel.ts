import { Platform } from 'react-native';

/** The system's own name for background location access. */
export const BACKGROUND_PERMISSION_LABEL =
  Platform.OS === 'android' ? 'Allow all the time' : 'Always';
