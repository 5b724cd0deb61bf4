import { useNavigation } from '@react-navigation/native';
import type { StateCode } from '../../domain/states';
import { getDefaultPurpose, type TripExtension } from '../../domain/stayConfirmation';
import type { Stay, TripPurpose } from '../../domain/trip';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import type { LocalTrip } from '../../stores/localTrips';
import type { StackNavigation } from '../routes';

/** Each trip is saved before its days are confirmed, so a failure between the two loses no day. */
interface StayActions {
  openEditor(stay: Stay): void;
  createTrips(stays: readonly Stay[], getPurpose: (state: StateCode) => TripPurpose): Promise<void>;
  extendTrip(extension: TripExtension<LocalTrip>): Promise<void>;
}

export function useStayActions(): StayActions {
  const navigation = useNavigation<StackNavigation>();
  const { actions } = useTraveler();
  const { homeState } = useRecords();
  return {
    openEditor(stay) {
      const purpose = getDefaultPurpose(stay.state, homeState);
      navigation.navigate('TripEditor', {
        initialFields: { ...stay, purpose, source: 'location' },
      });
    },
    async createTrips(stays, getPurpose) {
      const details = { city: null, incomeCents: null, notes: null };
      await actions.createTrips(
        stays.map(stay => ({
          ...stay,
          ...details,
          purpose: getPurpose(stay.state),
          source: 'location',
        })),
      );
      await actions.confirmLocationDays(stays);
    },
    async extendTrip({ trip, range, stays }) {
      await actions.updateTrip(trip, { ...trip, ...range });
      await actions.confirmLocationDays(stays);
    },
  };
}
