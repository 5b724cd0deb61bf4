import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { List } from '../../components/List';
import { StatusTag } from '../../components/StatusTag';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { ExpandableList, GapRow } from '../../components/TravelCalendar';
import type { CalendarDate } from '../../domain/calendarDate';
import { findCommute } from '../../domain/commute';
import { sumDays } from '../../domain/dateRange';
import { forecastFill } from '../../domain/gapFill';
import { type Gap, getLogCoverage } from '../../domain/gaps';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { spacing } from '../../theme';
import { RecentStateSheet } from './RecentStateSheet';
import { useCalendarActions } from './useCalendarActions';

interface FillAllSheetProps {
  gaps: readonly Gap[];
  year: number;
  today: CalendarDate;
  onClose(): void;
}

/** Previews filling `gaps` with the home state. Without a home state, it asks for one first. */
export function FillAllSheet({ gaps, year, today, onClose }: FillAllSheetProps): ReactElement {
  const records = useRecords();
  const { actions } = useTraveler();
  const { fillRanges } = useCalendarActions(onClose);
  const [isCommuter, setIsCommuter] = useState(false);
  const { homeState } = records;
  if (!homeState) {
    return (
      <RecentStateSheet
        title="Choose your home state"
        onSelect={state => actions.updateSettings({ homeState: state })}
        onClose={onClose}
      />
    );
  }

  const stateName = STATE_NAMES[homeState];
  const commute = findCommute(records, gaps, year, today);
  const ranges = commute && isCommuter ? commute.homeRanges : gaps;
  const skippedDayCount = getLogCoverage(records, year, today).unloggedDayCount - sumDays(gaps);
  const { dayCount, thresholdDays, status } = forecastFill(records, ranges, homeState, year);
  return (
    <ConfirmSheet
      title={`Fill all gaps with ${stateName}?`}
      message={`This adds ${formatCount(ranges.length, 'personal trip')}. If you were away on any of these days, log those first.`}
      confirmLabel={`Fill ${formatCount(sumDays(ranges), 'day')}`}
      isConfirmDisabled={gaps.length === 0}
      onConfirm={() => fillRanges(ranges, homeState)}
      onClose={onClose}>
      {commute && (
        <List>
          <ToggleRow
            title={`I commute to ${STATE_NAMES[commute.state]}`}
            description={`Also count each of those days for ${stateName}`}
            isOn={isCommuter}
            onChange={setIsCommuter}
          />
        </List>
      )}
      <Card accessible style={styles.forecast}>
        <View style={styles.figures}>
          <Text variant="caption">{`New total for ${year}`}</Text>
          <Text variant="figure">{`${dayCount} of ${formatCount(thresholdDays, 'day')}`}</Text>
        </View>
        <StatusTag status={status} />
        {status !== 'safe' && (
          <Text variant="secondary">
            In your home state, the threshold is a milestone rather than a limit.
          </Text>
        )}
      </Card>
      {skippedDayCount > 0 && (
        <Banner
          tone="info"
          icon={MapPin}
          message={`Skips ${formatCount(skippedDayCount, 'detected day')} that you haven't reviewed.`}
        />
      )}
      <ExpandableList
        rows={gaps.map(gap => (
          <GapRow key={gap.startDate} gap={gap} today={today} />
        ))}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  forecast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  figures: { flexShrink: 1 },
});
