import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Invite } from '../../api/types';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { ListRow } from '../../components/ListRow';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatInviteCode, formatInviteExpiry } from '../../domain/inviteFormat';
import { useIsOnline } from '../../hooks/useRuntime';
import { spacing } from '../../theme';

interface InviteRowProps {
  invite: Invite;
  today: CalendarDate;
  onResend(): Promise<void>;
  onRevoke(): void;
}

export function InviteRow({ invite, today, onResend, onRevoke }: InviteRowProps): ReactElement {
  const isOnline = useIsOnline();
  const expiryText = formatInviteExpiry(invite.expiresAt, today);

  return (
    <>
      <ListRow title={invite.email} caption={`${formatInviteCode(invite.code)} · ${expiryText}`} />
      <View style={styles.actions}>
        <Columns>
          <Button
            // A recycled row must not inherit another invite's busy state.
            key={invite.id}
            label="Send again"
            accessibilityLabel={`Send again to ${invite.email}`}
            variant="tonal"
            size="small"
            isDisabled={!isOnline}
            onPress={onResend}
          />
          <Button
            label="Revoke"
            accessibilityLabel={`Revoke invite to ${invite.email}`}
            variant="secondary"
            size="small"
            isDisabled={!isOnline}
            onPress={onRevoke}
          />
        </Columns>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
