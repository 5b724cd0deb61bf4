import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ClientsScreen(): ReactElement {
  return <Screen title="Clients">{null}</Screen>;
}
