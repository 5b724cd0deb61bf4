import { nanoid } from 'nanoid';
import type { Schemas, User } from '../../src/api/types';
import type { LocationDay } from '../../src/domain/locationDay';
import { DEFAULT_SETTINGS, type Settings, type Thresholds } from '../../src/domain/settings';
import type { AbroadPeriod } from '../../src/domain/travelLog';
import { TripTable } from './tripTable';

export interface AccountRecord {
  user: User;
  password: string;
  isDeleted: boolean;
  trips: TripTable;
  settings: Settings;
  thresholds: Thresholds;
  locationDays: Map<string, LocationDay>;
  abroadPeriods: Map<string, AbroadPeriod>;
}

export function createAccountRecord({
  email,
  password,
  displayName,
  role,
  timeZone,
}: Schemas['SignUpRequest']): AccountRecord {
  const id = nanoid();
  return {
    user: {
      id,
      email,
      displayName,
      role,
      emailVerifiedAt: null,
      createdAt: new Date().toISOString(),
    },
    password,
    isDeleted: false,
    trips: new TripTable(id),
    settings: { ...DEFAULT_SETTINGS, timeZone: timeZone ?? DEFAULT_SETTINGS.timeZone },
    thresholds: {},
    locationDays: new Map(),
    abroadPeriods: new Map(),
  };
}
