import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { STATE_NAMES } from '../../domain/states';
import { DATE_ORDER_LABELS } from './QuestionSteps';
import type { DraftProps } from './useImportFlow';

/** The chosen file and the answers about it. Pressing a row asks again. */
export function PreviewOptions({ draft, flow }: DraftProps): ReactElement {
  const { dateOrder, defaultState } = draft.answers;
  return (
    <List>
      <ListRow
        icon={FileSpreadsheet}
        title={draft.fileName}
        value="Change"
        onPress={flow.chooseFile}
      />
      {dateOrder !== undefined && (
        <ListRow
          icon={CalendarRange}
          title="Dates"
          value={DATE_ORDER_LABELS[dateOrder]}
          onPress={() => flow.updateAnswers(draft, { dateOrder: undefined })}
        />
      )}
      {defaultState !== undefined && (
        <ListRow
          icon={MapPin}
          title="State"
          value={STATE_NAMES[defaultState]}
          onPress={() => flow.updateAnswers(draft, { defaultState: undefined })}
        />
      )}
    </List>
  );
}
