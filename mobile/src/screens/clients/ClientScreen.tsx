import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ClientScreen(): ReactElement {
  return <Screen title="Client">{null}</Screen>;
}
