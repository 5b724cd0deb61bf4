import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface SheetHeaderProps {
  title: string;
  onClose(): void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="figure" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.screen,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
});
