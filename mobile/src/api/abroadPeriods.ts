import type { SendRequest } from './request';
import type { Schemas } from './types';

export interface AbroadPeriodsApi {
  listAbroadPeriods(): Promise<Schemas['AbroadPeriodList']>;
  saveAbroadPeriod(
    period: Schemas['AbroadPeriodResponse'],
  ): Promise<Schemas['AbroadPeriodResponse']>;
  deleteAbroadPeriod(periodId: string): Promise<void>;
}

export function createAbroadPeriodsApi(sendRequest: SendRequest): AbroadPeriodsApi {
  return {
    listAbroadPeriods: () => sendRequest({ url: '/abroad-periods' }),
    saveAbroadPeriod: ({ id, ...data }) =>
      sendRequest({ method: 'PUT', url: `/abroad-periods/${id}`, data }),
    deleteAbroadPeriod: periodId =>
      sendRequest({ method: 'DELETE', url: `/abroad-periods/${periodId}` }),
  };
}
