import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../../hooks/useToast';
import { createStyleHook, durations, radii, spacing } from '../../theme';
import { Toast } from '../Toast';
import { SheetHeader } from './SheetHeader';

const ENTER_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 80 }] } },
  animationDuration: durations.slow,
  animationTimingFunction: 'ease-out',
};

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** Stays visible above the scrolling content, and gives the sheet its full height. */
  searchField?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The sheet is open for as long as it is mounted and its screen is focused. */
export function BottomSheet({
  title,
  onClose,
  searchField,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const registerSheet = useToastStore(state => state.registerSheet);
  const [isVisible, setIsVisible] = useState(false);
  // A link or a notification can open another screen, which the modal would cover.
  const isScreenFocused = useIsFocused();

  useEffect(
    () => (isScreenFocused ? registerSheet() : undefined),
    [isScreenFocused, registerSheet],
  );
  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    // iOS refuses to present a modal in the frame in which another one is dismissed.
    const frameId = requestAnimationFrame(() => setIsVisible(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <Modal
      aria-label={title}
      visible={isVisible && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            Boolean(searchField) && styles.fullHeight,
            { paddingBottom: insets.bottom },
            !isMotionReduced && ENTER_ANIMATION,
          ]}>
          <SheetHeader title={title} onClose={onClose} />
          {searchField && <View style={styles.section}>{searchField}</View>}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
          {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </Animated.View>
        <Toast style={{ top: insets.top + spacing.md }} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
}));
