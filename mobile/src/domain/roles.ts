export const ROLE_LABELS = { traveler: 'Traveler', professional: 'Tax professional' } as const;
