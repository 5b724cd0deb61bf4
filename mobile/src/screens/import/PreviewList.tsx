import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListCell } from '../../components/List';
import { useScrollProps } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { formatInteger } from '../../domain/text';
import type { ImportPlan, ParsedImport } from '../../domain/tripImport';
import { spacing } from '../../theme';
import { listPreviewItems, type PreviewHeading } from './previewItems';
import { PreviewRow } from './PreviewRow';

interface HeadingRowProps {
  heading: PreviewHeading;
  onToggle(): void;
}

function HeadingRow({ heading, onToggle }: HeadingRowProps): ReactElement {
  const label = heading.isExpanded ? 'Show fewer' : `Show all ${formatInteger(heading.rowCount)}`;
  const toggleButton = heading.isExpandable && (
    <Button
      label={label}
      accessibilityLabel={`${heading.title}: ${label}`}
      variant="link"
      size="small"
      style={styles.toggleButton}
      onPress={onToggle}
    />
  );
  return (
    <View style={heading.isExpandable ? styles.headingWithButton : styles.heading}>
      <SectionHeading title={heading.title} trailing={toggleButton} />
    </View>
  );
}

interface PreviewListProps {
  plan: ImportPlan;
  parsed: ParsedImport;
  header: ReactElement;
}

export function PreviewList({ plan, parsed, header }: PreviewListProps): ReactElement {
  const { errors, hasPurposeColumn } = parsed;
  const scrollProps = useScrollProps();
  const [expandedTitles, setExpandedTitles] = useState<readonly string[]>([]);
  const items = useMemo(
    () => listPreviewItems(plan, errors, expandedTitles),
    [plan, errors, expandedTitles],
  );

  function toggleSection({ title, isExpanded }: PreviewHeading): void {
    setExpandedTitles(titles =>
      isExpanded ? titles.filter(otherTitle => otherTitle !== title) : [...titles, title],
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <HeadingRow heading={item} onToggle={() => toggleSection(item)} />
        ) : (
          <ListCell isFirst={item.isFirst} isLast={item.isLast}>
            <PreviewRow entry={item.entry} showsPurpose={hasPurposeColumn} />
          </ListCell>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  headingWithButton: { paddingTop: spacing.xs },
  toggleButton: { paddingHorizontal: 0 },
});
