import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowToast } from '../../hooks/useToast';
import { useTraveler } from '../../hooks/useTraveler';
import { ignoreError } from '../../stores/taskQueue';
import { BACKGROUND_PERMISSION_LABEL } from './permissionLabel';

const DENIED_TITLE = 'Location access is off';

/** Explains tracking, then asks for the permission, and says what to do after a denial. */
export function TrackingSetupSheet({ onClose }: { onClose(): void }): ReactElement {
  const { location } = useRuntime().services;
  const { tracker, alertNotifier } = useTraveler();
  const showToast = useShowToast();
  const [isDenied, setIsDenied] = useState(false);
  useAnnouncement(isDenied ? DENIED_TITLE : undefined);

  async function enableTracking(): Promise<void> {
    if ((await tracker.enableTracking()) === 'denied') {
      setIsDenied(true);
      return;
    }
    // A traveler who only tracks may never save a trip, which is the other moment that asks.
    await alertNotifier.requestPermissionOnce().catch(ignoreError);
    onClose();
    showToast({ message: 'Location tracking is on' });
  }

  async function openSystemSettings(): Promise<void> {
    await location.openSystemSettings();
    onClose();
  }

  if (isDenied) {
    return (
      <ConfirmSheet
        title={DENIED_TITLE}
        message="Tracking stays off without it. In your phone's system settings, allow location for Stayline and turn on precise location, so that the state is right near a border. Then turn tracking on again. You can still add trips yourself."
        confirmLabel="Open system settings"
        cancelLabel="Not now"
        onConfirm={openSystemSettings}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title="Track days automatically"
      message={`Your phone will ask for your precise location. Choose “${BACKGROUND_PERMISSION_LABEL}” so that tracking also works while Stayline is closed.`}
      confirmLabel="Continue"
      cancelLabel="Not now"
      onConfirm={enableTracking}
      onClose={onClose}>
      <List>
        <ListRow
          icon={LocateFixed}
          title="Notes the state you are in"
          description="When you travel, and when you open the app"
        />
        <ListRow
          icon={ShieldCheck}
          title="Your position stays on this phone"
          description="Only the date and state go to your account"
        />
        <ListRow
          icon={CalendarCheck}
          title="You decide what counts"
          description="A detected day counts once you confirm it"
        />
      </List>
    </ConfirmSheet>
  );
}
