import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The distance that controls keep from the bottom edge, with or without a home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md) + spacing.xs;
}
