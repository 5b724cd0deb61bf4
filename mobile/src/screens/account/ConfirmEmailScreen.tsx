import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ConfirmEmailScreen(): ReactElement {
  return <Screen title="ConfirmEmail">{null}</Screen>;
}
