import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function FailedChangesScreen(): ReactElement {
  return <Screen title="FailedChanges">{null}</Screen>;
}
