import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { ServerTrip } from '../../api/types';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TripDetails } from '../../components/TripList';
import { useShowToast } from '../../hooks/useToast';
import { useTraveler } from '../../hooks/useTraveler';
import type { LocalTrip } from '../../stores/localTrips';
import { useTheme } from '../../theme';

function TripVersion({ trip, otherTrip }: { trip: LocalTrip; otherTrip: LocalTrip }): ReactElement {
  return trip.deleted ? (
    <List>
      <ListRow
        icon={Trash}
        title="Deleted"
        description="Keeping this version removes the trip."
        isDestructive
      />
    </List>
  ) : (
    <TripDetails trip={trip} comparedTrip={otherTrip.deleted ? undefined : otherTrip} />
  );
}

function describeConflict(localTrip: LocalTrip, serverTrip: ServerTrip): string {
  if (localTrip.deleted) {
    return 'This trip was deleted here, but changed on another device.';
  }
  return serverTrip.deleted
    ? 'This trip was changed here, but deleted on another device.'
    : 'This trip was changed on two devices.';
}

interface ConflictSheetProps {
  localTrip: LocalTrip;
  serverTrip: ServerTrip;
  onClose(): void;
}

export function ConflictSheet({
  localTrip,
  serverTrip,
  onClose,
}: ConflictSheetProps): ReactElement {
  const { colors } = useTheme();
  const { actions } = useTraveler();
  const showToast = useShowToast();

  async function keepLocalVersion(): Promise<void> {
    await actions.keepLocalVersion(localTrip, serverTrip);
    onClose();
    showToast({ message: "Kept this phone's version" });
  }

  async function keepServerVersion(): Promise<void> {
    await actions.discardTripChanges(localTrip.id);
    onClose();
    showToast({ message: "Kept the other device's version" });
  }

  return (
    <BottomSheet title="Choose a version" onClose={onClose}>
      <Text color={colors.textSecondary}>
        {`${describeConflict(localTrip, serverTrip)} The version you keep replaces the other.`}
      </Text>
      <Section label="On this phone">
        <TripVersion trip={localTrip} otherTrip={serverTrip} />
        <Button
          label="Keep this phone's version"
          variant={localTrip.deleted ? 'danger' : 'primary'}
          size="small"
          onPress={keepLocalVersion}
        />
      </Section>
      <Section label="On the other device">
        <TripVersion trip={serverTrip} otherTrip={localTrip} />
        <Button
          label="Keep the other version"
          variant={serverTrip.deleted ? 'danger' : 'primary'}
          size="small"
          onPress={keepServerVersion}
        />
      </Section>
    </BottomSheet>
  );
}
