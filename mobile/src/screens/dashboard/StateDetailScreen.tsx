import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StateDetailScreen(): ReactElement {
  return <Screen title="StateDetail">{null}</Screen>;
}
