import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function InviteCodeScreen(): ReactElement {
  return <Screen title="InviteCode">{null}</Screen>;
}
