import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { getYear } from '../../domain/calendarDate';
import { formatInteger } from '../../domain/text';
import { MAX_ROW_COUNT } from '../../domain/tripImport';
import type { Action } from '../../hooks/useAction';
import { useToday } from '../../hooks/useToday';
import { ImportLayout } from './ImportLayout';
import { SampleTable } from './SampleTable';

export function StartStep({ onChooseFile }: { onChooseFile: Action }): ReactElement {
  const year = getYear(useToday());
  return (
    <ImportLayout
      subtitle="From a CSV spreadsheet"
      footer={<Button label="Choose a file" icon={FileUp} onPress={onChooseFile} />}>
      <EmptyState
        illustration={<SampleTable year={year} />}
        title="Bring your spreadsheet"
        message="All it needs is dates and a state, with a row for each trip or each day."
      />
      <List>
        <ListRow
          icon={FileSpreadsheet}
          title="Save it as “CSV UTF-8”"
          description={`From Excel, Numbers or Google Sheets, with up to ${formatInteger(MAX_ROW_COUNT)} rows.`}
        />
        <ListRow
          icon={Columns3}
          title="Keep your other columns"
          description="City, purpose, income, notes and country come along too."
        />
        <ListRow
          icon={ListChecks}
          title="Check it before it's saved"
          description="You see a preview first. Trips you already have are skipped."
        />
      </List>
    </ImportLayout>
  );
}
