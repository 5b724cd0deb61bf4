import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ClientStateDetailScreen(): ReactElement {
  return <Screen title="ClientStateDetail">{null}</Screen>;
}
