import type { ReactElement } from 'react';
import { DEFAULT_SETTINGS, WARN_MARGIN_LIMITS } from '../../domain/settings';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { DayCountSheet } from './DayCountSheet';

export function WarningMarginSheet({ onClose }: { onClose(): void }): ReactElement {
  const { actions } = useTraveler();
  const { settings } = useRecords();
  return (
    <DayCountSheet
      title="Warning margin"
      label="Days before a threshold"
      hint="A state shows Approaching, and you get a warning, this many days before its threshold."
      dayCount={settings.warnMarginDays}
      defaultDayCount={DEFAULT_SETTINGS.warnMarginDays}
      limits={WARN_MARGIN_LIMITS}
      onSave={warnMarginDays => actions.updateSettings({ warnMarginDays })}
      onClose={onClose}
    />
  );
}
