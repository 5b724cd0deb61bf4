import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Invite } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import { formatInviteExpiry } from '../../domain/inviteFormat';
import type { Action } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { SHARED_DATA_DESCRIPTION } from './sharedData';

interface InviteCardProps {
  invite: Invite;
  onAccept: Action;
  onDecline: Action;
}

export function InviteCard({ invite, onAccept, onDecline }: InviteCardProps): ReactElement {
  const isOnline = useIsOnline();
  const today = useToday();
  const { displayName, email } = invite.professional;

  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={displayName} tone="info" />
        <View style={styles.labels}>
          <Text variant="rowTitle">{displayName}</Text>
          <Text variant="caption">{email}</Text>
        </View>
      </View>
      <Text variant="secondary">
        Would see {SHARED_DATA_DESCRIPTION}. {formatInviteExpiry(invite.expiresAt, today)}.
        {!isOnline && ' Reconnect to answer.'}
      </Text>
      <Columns>
        <Button
          label="Decline"
          accessibilityLabel={`Decline invite from ${displayName}`}
          variant="secondary"
          size="small"
          isDisabled={!isOnline}
          onPress={onDecline}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept invite from ${displayName}`}
          size="small"
          isDisabled={!isOnline}
          onPress={onAccept}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
});
