import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { deviceStore, updateDevice } from '../deviceStore';
import { closeSystemSettings } from '../standIns/systemSettings';
import { Dialog } from '../ui/Dialog';
import { PermissionFields } from '../ui/PermissionFields';
import { NotificationBanner } from './NotificationBanner';
import { ShareSheet } from './ShareSheet';
import { SystemBars } from './SystemBars';
import './systemUi.css';

/** What a phone's operating system draws over the app. */
export function SystemUi({ hasSystemBars }: { hasSystemBars: boolean }): ReactElement {
  const device = useStore(deviceStore);

  return (
    <>
      {hasSystemBars && <SystemBars isOnline={device.isOnline} />}
      {device.bannerNotification && <NotificationBanner notification={device.bannerNotification} />}
      {device.sharedFile && <ShareSheet file={device.sharedFile} />}
      {device.isSystemSettingsOpen && (
        <Dialog
          label="System settings"
          title="System settings"
          caption="Stayline"
          onClose={closeSystemSettings}>
          <PermissionFields settings={device} onChange={updateDevice} />
        </Dialog>
      )}
    </>
  );
}
