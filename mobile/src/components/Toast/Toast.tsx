import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToastStore } from '../../hooks/useToast';
import { createStyleHook, fonts, radii, shadows, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Renders the current toast, if any. Only its action receives touches. */
export function Toast({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const toast = useToastStore(state => state.toast);
  const hideToast = useToastStore(state => state.hideToast);
  const { runAction } = useAction(() => {
    hideToast();
    return toast?.action?.onPress();
  });
  useAnnouncement(toast?.message);

  if (!toast) {
    return null;
  }
  return (
    <View role={toast.isError ? 'alert' : 'status'} style={[styles.toast, style]}>
      <View style={styles.content}>
        <Icon icon={toast.isError ? CircleAlert : Check} color={colors.textInverse} />
        <Text variant="label" color={colors.textInverse} style={styles.message}>
          {toast.message}
        </Text>
      </View>
      {toast.action && (
        <Touchable
          accessibilityLabel={toast.action.label}
          onPress={() => runAction()}
          style={styles.action}>
          <Text variant="label" color={colors.primaryInverse}>
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    minHeight: sizes.input,
    flexDirection: 'row',
    backgroundColor: colors.surfaceInverse,
    borderRadius: radii.banner,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  message: { flex: 1, fontFamily: fonts.medium },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
