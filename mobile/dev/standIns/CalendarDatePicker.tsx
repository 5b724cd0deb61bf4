import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import {
  addDays,
  buildDate,
  type CalendarDate,
  getDayOfMonth,
  getDaysInMonth,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getWeekday,
  getYear,
} from '../../src/domain/calendarDate';
import { getToday } from '../../src/domain/clock';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../../src/domain/dateFormat';
import type { DatePickerProps } from '../../src/platform/services';
import { sizes } from '../../src/theme';
import { formatCalendarLabel } from './calendarLabel';
import './calendar.css';

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function CalendarDatePicker({
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onSelect,
  renderSheet,
}: DatePickerProps): ReactElement {
  const clampDate = (date: CalendarDate): CalendarDate =>
    getLaterDate(minimumDate, getEarlierDate(date, maximumDate));
  const highlightedDate = clampDate(value);
  const [visibleDate, setVisibleDate] = useState(highlightedDate);

  const today = getToday();
  const year = getYear(visibleDate);
  const month = getMonth(visibleDate);
  const dates = listIntegers(1, getDaysInMonth(year, month)).map(day =>
    buildDate(year, month, day),
  );
  const previousMonthEnd = addDays(dates[0], -1);
  const nextMonthStart = addDays(dates[0], dates.length);
  const showMonth = (newYear: number, newMonth: number): void =>
    setVisibleDate(clampDate(buildDate(newYear, newMonth, 1)));

  const calendar = (
    <div className="calendar" role="group" aria-label="Date picker">
      <div className="calendar-header">
        <select
          aria-label="Month"
          value={month}
          onChange={event => showMonth(year, Number(event.target.value))}>
          {MONTH_NAMES.map((name, index) => (
            <option key={name} value={index + 1}>
              {name}
            </option>
          ))}
        </select>
        <select
          aria-label="Year"
          value={year}
          onChange={event => showMonth(Number(event.target.value), month)}>
          {listIntegers(getYear(minimumDate), getYear(maximumDate)).map(optionYear => (
            <option key={optionYear}>{optionYear}</option>
          ))}
        </select>
        <button
          className="icon-button"
          aria-label="Previous month"
          disabled={previousMonthEnd < minimumDate}
          onClick={() => setVisibleDate(previousMonthEnd)}>
          <ChevronLeft size={sizes.icon} />
        </button>
        <button
          className="icon-button"
          aria-label="Next month"
          disabled={nextMonthStart > maximumDate}
          onClick={() => setVisibleDate(nextMonthStart)}>
          <ChevronRight size={sizes.icon} />
        </button>
      </div>
      <div className="calendar-grid">
        {WEEKDAY_NAMES.map(name => (
          <span key={name} className="caption" aria-hidden>
            {name[0]}
          </span>
        ))}
        {dates.map(date => (
          <button
            key={date}
            aria-label={formatCalendarLabel(date)}
            aria-pressed={date === highlightedDate}
            aria-current={date === today && 'date'}
            disabled={date !== clampDate(date)}
            style={{
              gridColumn: getWeekday(date) + 1,
              backgroundColor: date === highlightedDate ? accentColor : undefined,
            }}
            onClick={() => onSelect(date)}>
            {getDayOfMonth(date)}
          </button>
        ))}
      </div>
    </div>
  );

  return renderSheet(calendar, highlightedDate);
}
