import type { SendRequest } from './request';
import type { Schemas } from './types';

export interface SettingsApi {
  getSettings(): Promise<Schemas['SettingsResponse']>;
  updateSettings(changes: Schemas['SettingsUpdate']): Promise<Schemas['SettingsResponse']>;
  getThresholds(): Promise<Schemas['ThresholdList']>;
  updateThresholds(changes: Schemas['ThresholdList']): Promise<Schemas['ThresholdList']>;
}

export function createSettingsApi(sendRequest: SendRequest): SettingsApi {
  return {
    getSettings: () => sendRequest({ url: '/settings' }),
    updateSettings: data => sendRequest({ method: 'PUT', url: '/settings', data }),
    getThresholds: () => sendRequest({ url: '/thresholds' }),
    updateThresholds: data => sendRequest({ method: 'PUT', url: '/thresholds', data }),
  };
}
