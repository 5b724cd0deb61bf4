export * from './AbroadSection';
export * from './DaySheet';
export * from './ExpandableList';
export * from './GapSection';
export * from './MonthCard';
export * from './RangeRows';
export * from './TravelCalendar';
