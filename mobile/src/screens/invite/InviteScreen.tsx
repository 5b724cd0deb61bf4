import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function InviteScreen(): ReactElement {
  return <Screen title="Invite">{null}</Screen>;
}
