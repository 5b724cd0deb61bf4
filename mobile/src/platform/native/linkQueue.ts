import type { IncomingLinks } from '../services';

export interface LinkQueue extends IncomingLinks {
  publishLink(link: string): void;
}

/** Holds the links that arrive with no subscriber, and delivers them once to the next one. */
export function createLinkQueue(): LinkQueue {
  const listeners = new Set<(link: string) => void>();
  const pendingLinks: string[] = [];

  return {
    publishLink(link) {
      if (listeners.size === 0) {
        pendingLinks.push(link);
      }
      listeners.forEach(listener => listener(link));
    },

    subscribe(listener) {
      listeners.add(listener);
      pendingLinks.splice(0).forEach(link => listener(link));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
