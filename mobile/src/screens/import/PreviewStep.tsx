import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type Stat, StatRow } from '../../components/StatRow';
import { formatCount, formatInteger, pluralizeNoun } from '../../domain/text';
import { PURPOSE_OPTIONS } from '../../domain/trip';
import {
  countAdditions,
  describeAdditions,
  findTripLimitError,
  type ImportPlan,
  planImportWithPurpose,
} from '../../domain/tripImport';
import { useRecords } from '../../hooks/useTraveler';
import { spacing } from '../../theme';
import { ImportLayout } from './ImportLayout';
import { PreviewList } from './PreviewList';
import { PreviewOptions } from './PreviewOptions';
import type { DraftProps } from './useImportFlow';

function countDuplicates({ duplicateTrips, duplicateAbroadPeriods }: ImportPlan): number {
  return duplicateTrips.length + duplicateAbroadPeriods.length;
}

function listStats(plan: ImportPlan, errorCount: number): Stat[] {
  const duplicateCount = countDuplicates(plan);
  return [
    { value: formatInteger(countAdditions(plan)), label: 'to add' },
    {
      value: formatInteger(duplicateCount),
      label: pluralizeNoun(duplicateCount, 'duplicate'),
    },
    {
      value: formatInteger(errorCount),
      label: pluralizeNoun(errorCount, 'error'),
      tone: errorCount > 0 ? 'danger' : undefined,
    },
  ];
}

export function PreviewStep({ draft, flow }: DraftProps): ReactElement {
  const records = useRecords();
  const { parsed, purpose, saveError } = draft;
  const plan = useMemo(
    () => planImportWithPurpose(parsed, records, purpose),
    [parsed, records, purpose],
  );
  const hasAdditions = countAdditions(plan) > 0;
  const errorCount = parsed.errors.length;
  const limitError = findTripLimitError(records.trips.length, plan.tripsToAdd.length);
  const errorMessage = limitError ?? saveError;

  const header = (
    <View style={styles.header}>
      {errorMessage !== undefined && (
        <Banner tone="danger" icon={CircleAlert} message={errorMessage} />
      )}
      <PreviewOptions draft={draft} flow={flow} />
      <StatRow stats={listStats(plan, errorCount)} />
      {!hasAdditions && countDuplicates(plan) > 0 && (
        <Banner
          tone="info"
          icon={CopyCheck}
          title="Nothing new to add"
          message="You already have these trips."
        />
      )}
      {!parsed.hasPurposeColumn && plan.tripsToAdd.length > 0 && (
        <Field label="Purpose" hint="The file doesn't say, so this applies to every new trip.">
          <SegmentedControl
            accessibilityLabel="Purpose"
            options={PURPOSE_OPTIONS}
            value={purpose}
            onChange={newPurpose => flow.setPurpose(draft, newPurpose)}
          />
        </Field>
      )}
      {errorCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`${formatCount(errorCount, 'row')} will be left out. You can fix your spreadsheet and import it again.`}
        />
      )}
    </View>
  );
  const footer = hasAdditions ? (
    <Button
      label={`Import ${describeAdditions(plan)}`}
      isDisabled={limitError !== undefined}
      onPress={() => flow.saveAdditions(draft, plan)}
    />
  ) : (
    <Button label="Choose another file" onPress={flow.chooseFile} />
  );

  return (
    <ImportLayout subtitle="Check before you import" isScrollable={false} footer={footer}>
      <PreviewList plan={plan} parsed={parsed} header={header} />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
