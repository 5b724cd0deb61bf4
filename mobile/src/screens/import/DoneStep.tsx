import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getYear } from '../../domain/calendarDate';
import { listYears } from '../../domain/dateRange';
import { formatCount } from '../../domain/text';
import { describeAdditions, type ImportAdditions } from '../../domain/tripImport';
import type { Action } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToday } from '../../hooks/useToday';
import type { StackNavigation } from '../routes';
import { HomeStatePrompt } from './HomeStatePrompt';
import { ImportLayout } from './ImportLayout';

interface DoneStepProps {
  additions: ImportAdditions;
  errorCount: number;
  onChooseFile: Action;
}

export function DoneStep({ additions, errorCount, onChooseFile }: DoneStepProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const currentYear = getYear(useToday());
  const message = `Added ${describeAdditions(additions)}.`;
  useAnnouncement(message);

  function openDashboard(): void {
    const years = listYears([...additions.tripsToAdd, ...additions.abroadPeriodsToAdd]);
    const year = years.includes(currentYear) ? currentYear : years[0];
    navigation.popTo('Tabs', { screen: 'Dashboard', params: { year } });
  }

  return (
    <ImportLayout footer={<Button label="See your days" onPress={openDashboard} />}>
      <EmptyState icon={CircleCheck} title="Import complete" message={message} />
      {errorCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={`${formatCount(errorCount, 'row')} left out`}
          message="Fix the errors in your spreadsheet and import it again. Trips you already have are skipped."
        />
      )}
      <HomeStatePrompt />
      <Button label="Import another file" variant="link" onPress={onChooseFile} />
    </ImportLayout>
  );
}
