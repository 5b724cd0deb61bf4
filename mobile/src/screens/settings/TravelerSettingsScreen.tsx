import type { ReactElement } from 'react';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { describeSyncState } from '../../domain/syncSummary';
import { useSyncState } from '../../hooks/useSyncState';
import { useTraveler } from '../../hooks/useTraveler';
import { ConfirmEmailBanner } from '../account/ConfirmEmailBanner';
import { TrackingSettingsRow } from '../tracking/TrackingSettingsRow';
import { AccountSection } from './AccountSection';
import { ProfileCard } from './ProfileCard';
import { ReminderSettingsRow } from './ReminderSettingsRow';
import { WarningsSection } from './WarningsSection';

export function TravelerSettingsScreen(): ReactElement {
  const { syncWorker } = useTraveler();
  const syncState = useSyncState();
  return (
    <Screen title="Settings" subtitle={describeSyncState(syncState)} onRefresh={syncWorker.syncNow}>
      <ProfileCard />
      <ConfirmEmailBanner message="Then your reminders can include day counts." />
      <Section label="Tracking">
        <List>
          <TrackingSettingsRow />
          <ReminderSettingsRow />
        </List>
      </Section>
      <WarningsSection />
      <AccountSection />
    </Screen>
  );
}
