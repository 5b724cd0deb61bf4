import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '../../hooks/useAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsOnline } from '../../hooks/useRuntime';
import { createStyleHook, spacing } from '../../theme';
import { OfflineBanner } from '../OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useScrollProps } from './useScrollProps';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays visible above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Says in the offline banner which of the screen's actions need a connection. */
  offlineHint?: string;
  onRefresh?: Action;
  /** Pass false when `children` is a virtualized list, and give that list `useScrollProps()`. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  footer,
  offlineHint,
  onRefresh,
  isScrollable = true,
  scrollViewRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <ScreenHeader {...headerProps} />
        {!isOnline && <OfflineBanner hint={offlineHint} />}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          contentContainerStyle={[contentContainerStyle, styles.content]}
          {...scrollProps}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  content: { gap: spacing.md },
  list: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
