import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ShareScreen(): ReactElement {
  return <Screen title="Share">{null}</Screen>;
}
