import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTransitionStyle } from '../../hooks/useTransitionStyle';
import { createStyleHook, durations, radii, shadows, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// iOS has no trait for the roles `tablist` and `tab`, and Android throws on `tabbar`.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface TabBarProps extends BottomTabBarProps {
  iconsByRouteName: Record<string, LucideIcon>;
}

export function TabBar({ state, navigation, iconsByRouteName }: TabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const transitionStyle = useTransitionStyle('backgroundColor', durations.normal);

  return (
    <View accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { bottom: bottomInset }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={route.name}
            onPress={selectTab}>
            <Animated.View style={[styles.tab, transitionStyle, isSelected && styles.selectedTab]}>
              <Icon
                icon={iconsByRouteName[route.name]}
                color={isSelected ? colors.onPrimary : colors.textSecondary}
              />
              {isSelected && (
                <Text variant="label" color={colors.onPrimary} maxFontSizeMultiplier={1.1}>
                  {route.name}
                </Text>
              )}
            </Animated.View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
    paddingHorizontal: (sizes.tabBar - sizes.touchTarget) / 2 - 1,
  },
  tab: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
  },
  selectedTab: { backgroundColor: colors.primary },
}));
