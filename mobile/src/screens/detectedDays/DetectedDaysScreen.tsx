import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function DetectedDaysScreen(): ReactElement {
  return <Screen title="DetectedDays">{null}</Screen>;
}
