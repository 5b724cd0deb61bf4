import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function TripEditorScreen(): ReactElement {
  return <Screen title="TripEditor">{null}</Screen>;
}
