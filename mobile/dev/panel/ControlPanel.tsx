import { type ReactElement, useSyncExternalStore } from 'react';
import type { PreviewControls } from '../previewControls';
import { ChipGroup } from '../ui/ChipGroup';
import { LOCATION_OPTIONS, NOTIFICATION_OPTIONS, PermissionFields } from '../ui/PermissionFields';
import { LoginsSection } from './LoginsSection';
import { MailboxSection } from './MailboxSection';
import { PositionSection } from './PositionSection';
import { Section } from './Section';
import { SingleFieldForm } from './SingleFieldForm';

const CONNECTION_OPTIONS = [
  { label: 'Online', value: true },
  { label: 'Airplane mode', value: false },
];

interface ControlPanelProps {
  controls: PreviewControls;
  onRestart(): void;
}

export function ControlPanel({ controls, onRestart }: ControlPanelProps): ReactElement {
  const { updateDevice, openLink } = controls;
  const device = useSyncExternalStore(controls.subscribeToDevice, controls.getDeviceState);

  return (
    <div className="panel">
      <header className="row">
        <div className="text-stack">
          <h1>Stayline</h1>
          <p className="caption">development preview</p>
        </div>
        <button className="button" onClick={onRestart}>
          Restart app
        </button>
      </header>
      <div>
        <LoginsSection onSignIn={controls.signIn} />
        <Section title="phone">
          <ChipGroup
            label="Connection"
            options={CONNECTION_OPTIONS}
            value={device.isOnline}
            onChange={isOnline => updateDevice({ isOnline })}
          />
          <SingleFieldForm
            label="Link"
            type="url"
            defaultValue="app://trip/new"
            submitLabel="Open link"
            onSubmit={openLink}
          />
        </Section>
        <MailboxSection onOpenLink={openLink} />
      </div>
      <div>
        <PositionSection settings={device} onChange={updateDevice} />
        <Section title="permissions">
          <ChipGroup
            label="Answer to a location request"
            options={LOCATION_OPTIONS}
            value={device.locationAnswer}
            onChange={locationAnswer => updateDevice({ locationAnswer })}
          />
          <ChipGroup
            label="Answer to a notification request"
            options={NOTIFICATION_OPTIONS}
            value={device.notificationAnswer}
            onChange={notificationAnswer => updateDevice({ notificationAnswer })}
          />
          <hr />
          <PermissionFields settings={device} onChange={updateDevice} />
        </Section>
      </div>
    </div>
  );
}
