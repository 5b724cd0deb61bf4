import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ProfessionalSettingsScreen(): ReactElement {
  return <Screen title="ProfessionalSettings">{null}</Screen>;
}
