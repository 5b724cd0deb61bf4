import { type ReactElement, useState } from 'react';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import { listStatesWithPriority, matchesStateQuery } from '../../domain/stateSearch';
import type { Action } from '../../hooks/useAction';
import { BottomSheet } from '../BottomSheet';
import { OptionList } from '../OptionList';
import { SearchField } from '../SearchField';
import { NoStateMatch } from './NoStateMatch';

interface StateSheetProps {
  title: string;
  value: StateCode | null;
  /** Listed before the other states. */
  priorityStates?: readonly StateCode[];
  /** A first row that selects no state, such as "All states". */
  emptyOption?: { label: string; onSelect: Action };
  onSelect: Action<[state: StateCode]>;
  onClose(): void;
}

export function StateSheet({
  title,
  value,
  priorityStates = [],
  emptyOption,
  onSelect,
  onClose,
}: StateSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const options = listStatesWithPriority(priorityStates)
    .filter(state => matchesStateQuery(state, query))
    .map(state => ({ value: state, label: STATE_NAMES[state], caption: state }));

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      searchField={<SearchField label="Search states" value={query} onChange={setQuery} />}>
      {emptyOption && query === '' && (
        <OptionList
          options={[{ value: null, label: emptyOption.label }]}
          value={value}
          onSelect={() => emptyOption.onSelect()}
        />
      )}
      {options.length > 0 ? (
        <OptionList options={options} value={value ?? undefined} onSelect={onSelect} />
      ) : (
        <NoStateMatch />
      )}
    </BottomSheet>
  );
}
