import { type ReactElement, useState } from 'react';
import type { DevicePosition } from '../deviceStore';
import { NAMED_POSITIONS } from '../namedPositions';
import { ChipGroup } from '../ui/ChipGroup';
import type { DeviceSettingsProps } from '../ui/PermissionFields';
import { Section } from './Section';

const POSITION_OPTIONS = [
  ...Object.entries(NAMED_POSITIONS).map(([label, value]) => ({ label, value })),
  { label: 'No signal', value: null },
];

const COORDINATE_FIELDS = [
  { name: 'latitude', label: 'Latitude', limit: 90 },
  { name: 'longitude', label: 'Longitude', limit: 180 },
] as const;

export function PositionSection({
  settings: { position },
  onChange,
}: DeviceSettingsProps): ReactElement {
  const [date, setDate] = useState(position?.date ?? '');
  const selectedOption = POSITION_OPTIONS.find(
    ({ value }) =>
      value?.latitude === position?.latitude && value?.longitude === position?.longitude,
  );

  function setPosition(coordinates: DevicePosition | null): void {
    onChange({ position: coordinates && { ...coordinates, date: date || undefined } });
  }

  function submitCoordinates(formData: FormData): void {
    setPosition({
      latitude: Number(formData.get('latitude')),
      longitude: Number(formData.get('longitude')),
    });
  }

  return (
    <Section title="position">
      <ChipGroup
        label="Place"
        options={POSITION_OPTIONS}
        value={selectedOption?.value}
        onChange={setPosition}
      />
      <form className="position-form" action={submitCoordinates}>
        {COORDINATE_FIELDS.map(({ name, label, limit }) => (
          <label key={name} className="field">
            <span className="secondary">{label}</span>
            <input
              key={position?.[name]}
              required
              name={name}
              type="number"
              step="any"
              min={-limit}
              max={limit}
              defaultValue={position?.[name]}
            />
          </label>
        ))}
        <label className="field">
          <span className="secondary">Date (today if empty)</span>
          <input type="date" value={date} onChange={event => setDate(event.target.value)} />
        </label>
        <button className="button">Set position</button>
      </form>
    </Section>
  );
}
