import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function TripsScreen(): ReactElement {
  return <Screen title="Trips">{null}</Screen>;
}
