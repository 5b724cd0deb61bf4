import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/text';
import { useUnsyncedChangeCount } from '../../hooks/useTraveler';
import { createStyleHook, fonts, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const OFFLINE_MESSAGE = "You're offline.";

export function OfflineBanner({ hint }: { hint?: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const changeCount = useUnsyncedChangeCount();
  const statusText =
    changeCount > 0
      ? `Offline. ${formatCount(changeCount, 'change')} will sync later.`
      : OFFLINE_MESSAGE;
  const message = hint === undefined ? statusText : `${statusText} ${hint}`;

  return (
    <View role="status" style={styles.banner}>
      <Icon icon={CloudOff} color={colors.textInverse} />
      <Text variant="secondary" color={colors.textInverse} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceInverse,
    borderRadius: radii.banner,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1, fontFamily: fonts.medium },
}));
