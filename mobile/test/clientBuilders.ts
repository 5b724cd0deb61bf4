import { randomUUID } from 'node:crypto';
import type { ClientDetail, ClientSummary } from '../src/api/types';

function buildClientIdentity() {
  return {
    id: randomUUID(),
    linkId: randomUUID(),
    displayName: 'Taylor Brooks',
    email: 'taylor@example.com',
    homeState: null,
  };
}

export function buildClientSummary(overrides: Partial<ClientSummary> = {}): ClientSummary {
  return {
    ...buildClientIdentity(),
    homeStateDayCount: 0,
    tripCount: 1,
    approachingCount: 0,
    reachedCount: 0,
    ...overrides,
  };
}

export function buildClientDetail(overrides: Partial<ClientDetail> = {}): ClientDetail {
  return {
    ...buildClientIdentity(),
    timeZone: 'America/New_York',
    warnMarginDays: 30,
    thresholds: [],
    abroadPeriods: [],
    ...overrides,
  };
}
