import { foregroundEvents } from '../deviceEvents';
import { deviceStore } from '../deviceStore';

export async function openSystemSettings(): Promise<void> {
  deviceStore.setState({ isSystemSettingsOpen: true });
}

export function closeSystemSettings(): void {
  deviceStore.setState({ isSystemSettingsOpen: false });
  foregroundEvents.emit();
}
