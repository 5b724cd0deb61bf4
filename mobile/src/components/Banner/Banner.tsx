import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { fonts, radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MIN_TEXT_WIDTH = 130;

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: ButtonProps;
  onDismiss?: Action;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { text, background } = useTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background }]}>
      <Icon icon={icon} color={text} />
      <View style={[styles.body, !onDismiss && styles.lastBody]}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title !== undefined && (
            <Text variant="label" color={text}>
              {title}
            </Text>
          )}
          <Text variant="secondary" color={text} style={styles.message}>
            {message}
          </Text>
        </View>
        {action && <Button variant="secondary" size="small" {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          accessibilityLabel="Dismiss"
          variant="plain"
          color={text}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.banner,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginLeft: spacing.md,
  },
  lastBody: { marginRight: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  message: { fontFamily: fonts.medium },
});
