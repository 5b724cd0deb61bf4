import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { WeekdayPicker } from './WeekdayPicker';

export function ReminderSettingsRow(): ReactElement {
  const { actions } = useTraveler();
  const { settings } = useRecords();
  return (
    <>
      <ListRow
        icon={Mail}
        title="Weekly reminder"
        description={settings.remindersOn ? 'By email at 9:00 AM' : 'No reminder emails'}
        trailing={
          <Toggle
            accessibilityLabel="Weekly reminder"
            isOn={settings.remindersOn}
            onChange={remindersOn => actions.updateSettings({ remindersOn })}
          />
        }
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
