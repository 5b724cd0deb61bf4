import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClientSummary } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { StatusTag } from '../../components/StatusTag';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type ClientStatus, getClientStatus } from '../../domain/clientList';
import { STATUS_LABELS } from '../../domain/residencyStatus';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing, statusTones, type Tone } from '../../theme';

const NO_TRIPS_LABEL = 'No trips';
const AVATAR_TONES: Record<ClientStatus, Tone> = {
  ...statusTones,
  safe: 'neutral',
  noTrips: 'neutral',
};

interface ClientRowProps {
  client: ClientSummary;
  showsEmail: boolean;
  onPress(): void;
}

function getAccessibilityLabel(client: ClientSummary, showsEmail: boolean): string {
  const status = getClientStatus(client);
  const { reachedCount, approachingCount, homeState, homeStateDayCount } = client;
  return [
    client.displayName,
    showsEmail && client.email,
    formatCount(client.tripCount, 'trip'),
    reachedCount > 0 && `${reachedCount} ${STATUS_LABELS.reached}`,
    approachingCount > 0 && `${approachingCount} ${STATUS_LABELS.approaching}`,
    status === 'safe' && STATUS_LABELS.safe,
    status === 'noTrips' && NO_TRIPS_LABEL,
    homeState && `home state ${STATE_NAMES[homeState]}, ${formatCount(homeStateDayCount, 'day')}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function ClientRow({ client, showsEmail, onPress }: ClientRowProps): ReactElement {
  const { displayName, reachedCount, approachingCount, homeState } = client;
  const isCompact = useIsCompact();
  const status = getClientStatus(client);
  const tags = (
    <View style={[styles.tags, (isCompact || showsEmail) && styles.fullWidthTags]}>
      {reachedCount > 0 && <StatusTag status="reached" stateCount={reachedCount} />}
      {approachingCount > 0 && <StatusTag status="approaching" stateCount={approachingCount} />}
      {status === 'safe' && <StatusTag status="safe" />}
      {status === 'noTrips' && <Tag label={NO_TRIPS_LABEL} tone="neutral" icon={CircleDashed} />}
    </View>
  );

  return (
    <Touchable
      accessibilityLabel={getAccessibilityLabel(client, showsEmail)}
      onPress={onPress}
      style={styles.row}>
      {!isCompact && <Avatar name={displayName} tone={AVATAR_TONES[status]} />}
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="rowTitle" numberOfLines={3}>
            {displayName}
          </Text>
          {showsEmail && <Text variant="secondary">{client.email}</Text>}
          <Text variant="caption">{formatCount(client.tripCount, 'trip')}</Text>
          {homeState !== null && (
            <Text variant="caption">
              Home {homeState} · {formatCount(client.homeStateDayCount, 'day')}
            </Text>
          )}
        </View>
        {tags}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  labels: { flexBasis: '45%', flexGrow: 1, gap: spacing.xxs },
  tags: { alignItems: 'flex-end', gap: spacing.xs },
  fullWidthTags: { width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
});
