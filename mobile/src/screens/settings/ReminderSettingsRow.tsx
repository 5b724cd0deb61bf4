import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { ToggleRow } from '../../components/ToggleRow';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { WeekdayPicker } from './WeekdayPicker';

export function ReminderSettingsRow(): ReactElement {
  const { actions } = useTraveler();
  const { settings } = useRecords();
  return (
    <>
      <ToggleRow
        icon={Mail}
        title="Weekly reminder"
        description={settings.remindersOn ? 'By email at 9:00 AM' : 'No reminder emails'}
        isOn={settings.remindersOn}
        onChange={remindersOn => actions.updateSettings({ remindersOn })}
      />
      {settings.remindersOn && (
        <WeekdayPicker
          value={settings.reminderWeekday}
          onChange={reminderWeekday => actions.updateSettings({ reminderWeekday })}
        />
      )}
    </>
  );
}
