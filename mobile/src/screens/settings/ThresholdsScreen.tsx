import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ThresholdsScreen(): ReactElement {
  return <Screen title="Thresholds">{null}</Screen>;
}
