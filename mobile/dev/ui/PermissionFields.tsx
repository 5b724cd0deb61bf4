import type { ReactElement } from 'react';
import type { DeviceSettings } from '../deviceStore';
import { ChipGroup } from './ChipGroup';

export const LOCATION_OPTIONS = [
  { label: 'Always', value: 'always' },
  { label: 'While using', value: 'whileUsing' },
  { label: 'Never', value: 'denied' },
] as const;

export const NOTIFICATION_OPTIONS = [
  { label: 'Allow', value: 'granted' },
  { label: 'Block', value: 'denied' },
] as const;

export interface DeviceSettingsProps {
  settings: DeviceSettings;
  onChange(settings: Partial<DeviceSettings>): void;
}

export function PermissionFields({ settings, onChange }: DeviceSettingsProps): ReactElement {
  return (
    <>
      <ChipGroup
        label="Location access"
        options={LOCATION_OPTIONS}
        value={settings.locationPermission}
        onChange={locationPermission => onChange({ locationPermission })}
      />
      <ChipGroup
        label="Notification access"
        options={NOTIFICATION_OPTIONS}
        value={settings.notificationPermission}
        onChange={notificationPermission => onChange({ notificationPermission })}
      />
    </>
  );
}
