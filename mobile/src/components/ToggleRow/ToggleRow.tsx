import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { ListRow } from '../ListRow';
import { Toggle } from '../Toggle';

interface ToggleRowProps {
  icon?: LucideIcon;
  title: string;
  description: string;
  isOn: boolean;
  onChange: Action<[isOn: boolean]>;
}

/** A ListRow whose title labels a Toggle. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle accessibilityLabel={rowProps.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
