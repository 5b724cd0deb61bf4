import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { type Action, useAction } from '../../hooks/useAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing, useTheme } from '../../theme';

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl' | 'keyboardShouldPersistTaps'
>;

/** The margins, tab bar clearance and pull-to-refresh of a screen's ScrollView or FlashList. */
export function useScrollProps(onRefresh?: Action): ScrollProps {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { runAction, isRunning } = useAction(() => onRefresh?.());

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.screen,
      paddingBottom: bottomInset + (hasTabBar ? sizes.tabBar + spacing.lg : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
