import type { IncomingLinks } from '../../src/platform/services';
import { linkEvents } from '../deviceEvents';
import { consumeLaunchLink } from '../previewUrl';

export const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    const launchLink = consumeLaunchLink();
    if (launchLink !== null) {
      // Linking.getInitialURL() is asynchronous on a phone.
      queueMicrotask(() => listener(launchLink));
    }
    return linkEvents.subscribe(listener);
  },
};
