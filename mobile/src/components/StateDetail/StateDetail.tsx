import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useMemo } from 'react';
import { formatDollars } from '../../domain/money';
import { describeForecast } from '../../domain/progressText';
import { getStateBreakdown, type StateBreakdown } from '../../domain/stateBreakdown';
import type { YearQuery } from '../../domain/stateProgress';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import { formatCount, pluralizeNoun } from '../../domain/text';
import { TRIP_PURPOSES } from '../../domain/trip';
import { statusTones } from '../../theme';
import { Card } from '../Card';
import { List } from '../List';
import { ListRow } from '../ListRow';
import { type Stat, StatRow } from '../StatRow';
import { Text } from '../Text';
import { ThresholdCard } from '../ThresholdCard';
import { HeatMap } from './HeatMap';
import { StateRuleCard } from './StateRuleCard';

/** A row whose callback is absent is read-only. */
interface StateDetailProps extends YearQuery {
  state: StateCode;
  /** Words the text for a professional who reads a client's log. */
  isClientView?: boolean;
  onPressThreshold?(): void;
  onPressTrips?(): void;
  onPressUnloggedDays?(): void;
  onPressDetectedDays?(): void;
}

function listStats({ dayCountsByPurpose, incomeCents }: StateBreakdown): Stat[] {
  const purposes = TRIP_PURPOSES.filter(
    purpose => purpose !== 'mixed' || dayCountsByPurpose.mixed > 0,
  );
  return [
    ...purposes.map(purpose => ({
      value: String(dayCountsByPurpose[purpose]),
      label: pluralizeNoun(dayCountsByPurpose[purpose], `${purpose} day`),
    })),
    { value: formatDollars(incomeCents), label: 'income' },
  ];
}

/** Renders sibling cards, which the parent Screen spaces. */
export function StateDetail({
  travelLog,
  state,
  year,
  today,
  detectedStays,
  isClientView = false,
  onPressThreshold,
  onPressTrips,
  onPressUnloggedDays,
  onPressDetectedDays,
}: StateDetailProps): ReactElement {
  const breakdown = useMemo(
    () => getStateBreakdown({ travelLog, year, today, detectedStays }, state),
    [travelLog, year, today, detectedStays, state],
  );
  const { progress, tripCount, unloggedDayCount, heatMapCells } = breakdown;

  return (
    <>
      <ThresholdCard
        label={progress.isHomeState ? 'home state' : 'status'}
        progress={progress}
        unloggedDayCount={unloggedDayCount}
        isClientView={isClientView}
      />
      <StatRow stats={listStats(breakdown)} />
      <Card>
        <Text role="heading" variant="heading">
          {isClientView ? 'Their' : 'Your'} year in {STATE_NAMES[state]}
        </Text>
        <HeatMap cells={heatMapCells} tone={statusTones[progress.status]} />
      </Card>
      <List>
        <ListRow icon={CalendarClock} {...describeForecast(progress, year, today)} />
        {progress.detectedIncrease && (
          <ListRow
            icon={MapPin}
            title="Detected days to review"
            value={String(progress.detectedIncrease.addedDayCount)}
            onPress={onPressDetectedDays}
          />
        )}
        <ListRow
          icon={SlidersHorizontal}
          title="Threshold"
          value={formatCount(progress.thresholdDays, 'day')}
          onPress={onPressThreshold}
        />
        <ListRow
          icon={Route}
          title={`Trips in ${STATE_NAMES[state]}`}
          value={String(tripCount)}
          onPress={onPressTrips}
        />
        {unloggedDayCount > 0 && (
          <ListRow
            icon={CalendarX}
            title="Days not logged"
            value={String(unloggedDayCount)}
            onPress={onPressUnloggedDays}
          />
        )}
      </List>
      <StateRuleCard state={state} />
    </>
  );
}
