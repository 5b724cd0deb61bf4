import { useNavigation } from '@react-navigation/native';
import { getDefaultDate } from '../../domain/calendarDate';
import type { StateCode } from '../../domain/states';
import { useToday } from '../../hooks/useToday';
import type { StackNavigation } from '../routes';

/** Returns the function that opens the editor for a new trip in `year`. Null stands for all years. */
export function useOpenNewTrip(year: number | null, state?: StateCode): () => void {
  const navigation = useNavigation<StackNavigation>();
  const today = useToday();
  const startDate = year === null ? today : getDefaultDate(year, today);
  return () => navigation.navigate('TripEditor', { initialFields: { state, startDate } });
}
