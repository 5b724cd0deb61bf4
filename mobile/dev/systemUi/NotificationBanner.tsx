import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import type { LocalNotification } from '../../src/platform/services';
import { sizes } from '../../src/theme';
import { notificationPressEvents } from '../deviceEvents';
import { deviceStore } from '../deviceStore';
import appIconUrl from '../favicon.svg';

const BANNER_DURATION_MS = 10_000;

function hideBanner(): void {
  deviceStore.setState({ bannerNotification: null });
}

export function NotificationBanner({
  notification,
}: {
  notification: LocalNotification;
}): ReactElement {
  useEffect(() => {
    const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  function openNotification(): void {
    hideBanner();
    if (notification.link) {
      notificationPressEvents.emit(notification.link);
    }
  }

  return (
    <section className="notification" aria-label="Notification banner" aria-live="polite">
      <button className="row" onClick={openNotification}>
        <img src={appIconUrl} alt="Stayline" width={38} height={38} />
        <span className="text-stack">
          <strong>{notification.title}</strong>
          <span className="secondary">{notification.body}</span>
        </span>
      </button>
      <button className="icon-button" aria-label="Hide banner" onClick={hideBanner}>
        <X size={sizes.iconSmall} />
      </button>
    </section>
  );
}
