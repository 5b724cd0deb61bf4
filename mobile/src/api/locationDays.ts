import type { SendRequest } from './request';
import type { Schemas } from './types';

export interface LocationDaysApi {
  listLocationDays(): Promise<Schemas['LocationDayList']>;
  saveLocationDays(batch: Schemas['LocationDayBatch']): Promise<Schemas['LocationDayList']>;
}

export function createLocationDaysApi(sendRequest: SendRequest): LocationDaysApi {
  return {
    listLocationDays: () => sendRequest({ url: '/location-days' }),
    saveLocationDays: data => sendRequest({ method: 'POST', url: '/location-days', data }),
  };
}
