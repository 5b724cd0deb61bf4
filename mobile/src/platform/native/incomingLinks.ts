import { Linking } from 'react-native';
import { createLinkQueue, type LinkQueue } from './linkQueue';

/**
 * Linking.getInitialURL does not fit a process that outlives its activities and scenes. Instead,
 * MainActivity sends its launch link as a `url` event, and SceneDelegate passes its launch link to
 * the root component in index.js, which publishes it.
 */
export function createIncomingLinks(): LinkQueue {
  const linkQueue = createLinkQueue();
  Linking.addEventListener('url', ({ url }) => linkQueue.publishLink(url));
  return linkQueue;
}
