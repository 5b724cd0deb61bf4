import CalendarRange from 'lucide-react-native/icons/calendar-range';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { StateSheet } from '../../components/StateSheet';
import { formatDate } from '../../domain/dateFormat';
import type { AmbiguousDate, DateOrder } from '../../domain/tripImport';
import { ImportLayout } from './ImportLayout';
import type { DraftProps } from './useImportFlow';

const DATE_ORDERS: readonly DateOrder[] = ['monthFirst', 'dayFirst'];

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
};

function QuestionLayout({
  draft,
  flow,
  children,
}: DraftProps & { children: ReactNode }): ReactElement {
  return (
    <ImportLayout subtitle={draft.fileName}>
      {children}
      <Button label="Choose another file" variant="link" onPress={flow.chooseFile} />
    </ImportLayout>
  );
}

export function DateOrderStep({
  draft,
  flow,
  ambiguousDate,
}: DraftProps & { ambiguousDate: AmbiguousDate }): ReactElement {
  return (
    <QuestionLayout draft={draft} flow={flow}>
      <EmptyState
        icon={CalendarRange}
        tone="info"
        title={`Which date is ${ambiguousDate.text}?`}
        message="It can be read two ways. Your answer applies to every date in the file."
      />
      <List>
        {DATE_ORDERS.map(dateOrder => (
          <ListRow
            key={dateOrder}
            title={formatDate(ambiguousDate[dateOrder])}
            value={DATE_ORDER_LABELS[dateOrder]}
            onPress={() => flow.updateAnswers(draft, { dateOrder })}
          />
        ))}
      </List>
    </QuestionLayout>
  );
}

export function StateStep({ draft, flow }: DraftProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <QuestionLayout draft={draft} flow={flow}>
      <EmptyState
        icon={MapPin}
        tone="info"
        title="Which state were you in?"
        message="The file doesn't say. If it covers more than one state, add a “State” column and choose the file again."
        action={{ label: 'Choose a state', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <StateSheet
          title="State for every trip"
          value={null}
          onSelect={defaultState => flow.updateAnswers(draft, { defaultState })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </QuestionLayout>
  );
}
