import Check from 'lucide-react-native/icons/check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Link } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { getLocalDate } from '../../domain/clock';
import { formatDate } from '../../domain/dateFormat';
import { spacing, useTheme } from '../../theme';

interface LinkRowProps {
  link: Link;
  onRemove(): void;
}

export function LinkRow({ link, onRemove }: LinkRowProps): ReactElement {
  const { colors } = useTheme();
  const { displayName } = link.professional;

  return (
    <View style={styles.row}>
      <Avatar name={displayName} />
      <View accessible style={styles.body}>
        <View style={styles.labels}>
          <Text variant="rowTitle">{displayName}</Text>
          <Text variant="caption">
            Linked {formatDate(getLocalDate(Date.parse(link.createdAt)))}
          </Text>
        </View>
        <Tag label="Active" tone="success" icon={Check} />
      </View>
      <IconButton
        icon={UserRoundX}
        accessibilityLabel={`Remove link to ${displayName}`}
        variant="plain"
        color={colors.textSecondary}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginLeft: spacing.md,
  },
  labels: { flexShrink: 1, gap: spacing.xxs },
});
