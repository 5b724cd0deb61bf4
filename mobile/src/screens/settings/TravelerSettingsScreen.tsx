import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function TravelerSettingsScreen(): ReactElement {
  return <Screen title="TravelerSettings">{null}</Screen>;
}
