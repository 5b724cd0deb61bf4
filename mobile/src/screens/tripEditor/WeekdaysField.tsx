import type { ReactElement } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import type { WeekdaysOption } from './useWeekdaysOption';

const TITLE = 'Weekdays only';

export function WeekdaysField({ option }: { option: WeekdaysOption }): ReactElement {
  return (
    <List>
      <ListRow
        title={TITLE}
        description={
          option.isOn
            ? 'Saves a trip for each week, with any income split by days'
            : 'Skip weekends, as for a commute'
        }
        trailing={
          <Toggle accessibilityLabel={TITLE} isOn={option.isOn} onChange={option.setIsOn} />
        }
      />
    </List>
  );
}
