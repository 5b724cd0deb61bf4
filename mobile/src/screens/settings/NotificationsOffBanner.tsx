import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTraveler } from '../../hooks/useTraveler';

export function NotificationsOffBanner(): ReactElement | null {
  const { notifications } = useRuntime().services;
  const { permission } = useStore(useTraveler().alertNotifier.store);
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="Warnings show only on your Dashboard."
      action={{
        label: 'Open settings',
        accessibilityLabel: 'Open settings for notifications',
        onPress: notifications.openSystemSettings,
      }}
    />
  );
}
