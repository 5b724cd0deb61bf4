import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Title } from '../Title';

// Fits "Massachusetts" on one line, and leaves room for Back and one action on a 375 dp screen.
const MAX_INLINE_TITLE_WIDTH = 197;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Controls at the end of the header. They move below a title that needs the room. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const maxWidth = onBack && actions && !isCompact ? MAX_INLINE_TITLE_WIDTH * fontScale : undefined;
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {onBack && <IconButton icon={ArrowLeft} accessibilityLabel="Back" onPress={onBack} />}
        <View style={[styles.titles, { maxWidth }]}>
          <Title text={title} variant={isCompact ? 'figure' : 'title'} numberOfLines={2} />
          {subtitle !== undefined && (
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.input,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  leading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
