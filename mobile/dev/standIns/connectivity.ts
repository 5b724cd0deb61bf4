import axios, { AxiosError } from 'axios';
import type { Connectivity } from '../../src/platform/services';
import { deviceStore } from '../deviceStore';

function isOnline(): boolean {
  return navigator.onLine && deviceStore.getState().isOnline;
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = (): void => listener(isOnline());
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    const unsubscribeFromDevice = deviceStore.subscribe((state, previousState) => {
      if (state.isOnline !== previousState.isOnline) {
        notifyListener();
      }
    });
    notifyListener();

    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
      unsubscribeFromDevice();
    };
  },
};

/** Applies to the axios instances that are created after this call. */
export function blockRequestsWhileOffline(): void {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = config =>
    isOnline()
      ? sendRequest(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}
