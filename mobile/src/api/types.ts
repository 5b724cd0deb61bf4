import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['UserResponse'];
export type Role = Schemas['Role'];
export type ServerTrip = Schemas['TripResponse'];
export type Invite = Schemas['InviteResponse'];
export type Link = Schemas['LinkResponse'];
export type ClientSummary = Schemas['ClientSummary'];
export type ClientDetail = Schemas['ClientDetail'];
