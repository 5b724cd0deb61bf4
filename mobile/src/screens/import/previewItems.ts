import { groupItems } from '../../domain/collections';
import type { DateRange } from '../../domain/dateRange';
import type { TripFields } from '../../domain/trip';
import type { ImportPlan, RowError, StateDayCount } from '../../domain/tripImport';

const COLLAPSED_ROW_COUNT = 5;

export type PreviewEntry = RowError | StateDayCount | TripFields | DateRange;

export interface PreviewHeading {
  type: 'heading';
  title: string;
  rowCount: number;
  isExpandable: boolean;
  isExpanded: boolean;
}

type PreviewItem =
  PreviewHeading | { type: 'row'; entry: PreviewEntry; isFirst: boolean; isLast: boolean };

interface PreviewSection {
  title: string;
  entries: readonly PreviewEntry[];
}

function listSections(plan: ImportPlan, errors: readonly RowError[]): PreviewSection[] {
  const dayCountsByYear = groupItems(plan.dayCounts, ({ year }) => year);
  return [
    { title: 'Rows with errors', entries: errors },
    ...Array.from(dayCountsByYear, ([year, entries]) => ({
      title: `${year} after import`,
      entries,
    })),
    { title: 'Will be added', entries: [...plan.tripsToAdd, ...plan.abroadPeriodsToAdd] },
    {
      title: 'Duplicates to skip',
      entries: [...plan.duplicateTrips, ...plan.duplicateAbroadPeriods],
    },
  ].filter(({ entries }) => entries.length > 0);
}

/** Sections start collapsed, so that thousands of rows in one do not hide the next. */
export function listPreviewItems(
  plan: ImportPlan,
  errors: readonly RowError[],
  expandedTitles: readonly string[],
): PreviewItem[] {
  return listSections(plan, errors).flatMap<PreviewItem>(({ title, entries }) => {
    const rowCount = entries.length;
    const isExpanded = expandedTitles.includes(title);
    const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);
    return [
      {
        type: 'heading',
        title,
        rowCount,
        isExpandable: rowCount > COLLAPSED_ROW_COUNT,
        isExpanded,
      },
      ...visibleEntries.map<PreviewItem>((entry, index) => ({
        type: 'row',
        entry,
        isFirst: index === 0,
        isLast: index === visibleEntries.length - 1,
      })),
    ];
  });
}
