import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ConfirmEmailBanner } from '../account/ConfirmEmailBanner';
import { AccountSection } from './AccountSection';
import { ProfileCard } from './ProfileCard';

export function ProfessionalSettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" subtitle="Your account">
      <ProfileCard />
      <ConfirmEmailBanner message="Then you can invite clients." />
      <AccountSection />
    </Screen>
  );
}
