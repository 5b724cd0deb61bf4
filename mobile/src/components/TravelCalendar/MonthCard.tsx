import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, getMonth, getYear } from '../../domain/calendarDate';
import {
  buildCalendarDays,
  type CalendarDay,
  type CalendarRecords,
  hasRecords,
  splitIntoWeeks,
} from '../../domain/calendarMonth';
import { WEEKDAY_NAMES } from '../../domain/dateFormat';
import { containsDate } from '../../domain/dateRange';
import { getAllowedDateRange } from '../../domain/tripValidation';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { DayCell } from './DayCell';
import { Legend } from './Legend';
import { MonthPicker } from './MonthPicker';

interface MonthCardProps extends CalendarRecords {
  year: number;
  today: CalendarDate;
  onYearChange(year: number): void;
  onOpenDay(day: CalendarDay): void;
  /** Without it, a date that has no records is not a button. */
  onAddTrip?(date: CalendarDate): void;
}

export function MonthCard({
  travelLog,
  detectedStays,
  gaps,
  year,
  today,
  onYearChange,
  onOpenDay,
  onAddTrip,
}: MonthCardProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(today);
  // The parent can change `year` by itself, which leaves `selectedDate` in another year.
  const visibleDate = [selectedDate, today].find(date => getYear(date) === year);
  const month = visibleDate ? getMonth(visibleDate) : 1;
  const allowedRange = getAllowedDateRange(today);
  const days = useMemo(
    () => buildCalendarDays({ travelLog, detectedStays, gaps }, year, month, today),
    [travelLog, detectedStays, gaps, year, month, today],
  );

  function showMonth(date: CalendarDate): void {
    setSelectedDate(date);
    if (getYear(date) !== year) {
      onYearChange(getYear(date));
    }
  }

  function getPressHandler(day: CalendarDay): (() => void) | undefined {
    if (hasRecords(day)) {
      return () => onOpenDay(day);
    }
    return onAddTrip && containsDate(allowedRange, day.date)
      ? () => onAddTrip(day.date)
      : undefined;
  }

  return (
    <Card style={styles.card}>
      <MonthPicker year={year} month={month} allowedRange={allowedRange} onChange={showMonth} />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_NAMES.map(name => (
          <Text key={name} variant="caption" align="center" style={styles.column}>
            {name[0]}
          </Text>
        ))}
      </View>
      {splitIntoWeeks(days).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, weekday) => (
            <View key={weekday} style={styles.column}>
              {day && <DayCell day={day} onPress={getPressHandler(day)} />}
            </View>
          ))}
        </View>
      ))}
      <Legend days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: 0 },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.xs },
  column: { flex: 1 },
});
