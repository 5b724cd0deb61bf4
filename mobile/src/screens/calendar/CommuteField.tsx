import type { ReactElement } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { STATE_NAMES, type StateCode } from '../../domain/states';

interface CommuteFieldProps {
  workState: StateCode;
  homeState: StateCode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function CommuteField({
  workState,
  homeState,
  ...toggleProps
}: CommuteFieldProps): ReactElement {
  const title = `I commute daily to ${STATE_NAMES[workState]}`;
  return (
    <List>
      <ListRow
        title={title}
        description={`Count those days for ${STATE_NAMES[homeState]} too`}
        trailing={<Toggle accessibilityLabel={title} {...toggleProps} />}
      />
    </List>
  );
}
