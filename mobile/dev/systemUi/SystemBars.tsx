import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

export function SystemBars({ isOnline }: { isOnline: boolean }): ReactElement {
  const ConnectionIcon = isOnline ? Wifi : Plane;

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <ConnectionIcon size={16} strokeWidth={2.4} />
        <BatteryFull size={20} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
