import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../src/platform/native/DatePicker/AndroidDatePicker';
import { IosDatePicker } from '../../src/platform/native/DatePicker/IosDatePicker';
import type { DatePickerProps } from '../../src/platform/services';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.useFakeTimers();

const HOUR_MS = 3_600_000;
const PICKERS = { android: AndroidDatePicker, ios: IosDatePicker };
const onSelect = jest.fn();
const onDismiss = jest.fn();
const renderSheet = jest.fn(calendar => calendar);

function buildPicker(platform: keyof typeof PICKERS, overrides: Partial<DatePickerProps> = {}) {
  const Picker = PICKERS[platform];
  const dates = { value: '2026-01-15', minimumDate: '2025-06-20', maximumDate: '2027-01-10' };
  return (
    <Picker accentColor="green" {...{ ...dates, onSelect, onDismiss, renderSheet, ...overrides }} />
  );
}

function getPickerOptions() {
  const dialogCall = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  return (dialogCall ?? jest.mocked(DateTimePicker).mock.calls.slice(-1)[0])[0];
}

/** Like the system pickers, works in `timeZoneName` if it is set, and keeps the time of `value`. */
function pickDate(date: string, phoneOffsetHours = 0) {
  const { value, timeZoneName, onValueChange } = getPickerOptions();
  const offsetMs = timeZoneName === 'UTC' ? 0 : phoneOffsetHours * HOUR_MS;
  const timeOfDay = new Date(value.getTime() + offsetMs).toISOString().slice(10);
  const timestamp = Date.parse(date + timeOfDay) - offsetMs;
  act(() => onValueChange?.({ nativeEvent: { timestamp, utcOffset: 0 } }, new Date(timestamp)));
}

beforeEach(() => jest.clearAllMocks());

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test('opens at noon UTC on the given dates', () => {
    render(buildPicker(platform));

    expect(getPickerOptions()).toMatchObject({
      mode: 'date',
      timeZoneName: 'UTC',
      value: new Date('2026-01-15T12:00:00Z'),
      minimumDate: new Date('2025-06-20T12:00:00Z'),
      maximumDate: new Date('2027-01-10T12:00:00Z'),
    });
  });

  test.each([
    ['New York', -5],
    ['Honolulu', -10],
    ['Auckland', 13],
  ])('a date picked at 9:30 PM in %s is stored as picked', (_city, offsetHours) => {
    jest.setSystemTime(Date.parse('2026-01-15T21:30:00Z') - offsetHours * HOUR_MS);
    render(buildPicker(platform));

    pickDate('2025-12-31', offsetHours);

    expect(onSelect.mock.calls).toEqual([['2025-12-31']]);
  });
});

describe('the Android dialog', () => {
  test('does not select a date outside the bounds', () => {
    render(buildPicker('android'));

    pickDate('2025-06-19');

    expect(onSelect).toHaveBeenCalledWith('2025-06-20');
  });

  test('reports a cancellation', () => {
    render(buildPicker('android'));

    getPickerOptions().onDismiss?.();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('stays open across a render, and calls the latest handler', () => {
    const latestOnSelect = jest.fn();
    const { rerender } = render(buildPicker('android'));

    rerender(buildPicker('android', { onSelect: latestOnSelect }));
    pickDate('2026-01-20');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(latestOnSelect).toHaveBeenCalledWith('2026-01-20');
  });

  test('closes without a callback when it is unmounted', () => {
    const { unmount } = render(buildPicker('android'));

    unmount();
    getPickerOptions().onDismiss?.();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onDismiss).not.toHaveBeenCalled();
  });
});

describe('the iOS calendar', () => {
  test.each(['2026-01-20', '2026-02-03'])('selects %s at once on a tap', date => {
    render(buildPicker('ios'));

    pickDate(date);

    expect(onSelect).toHaveBeenCalledWith(date);
  });

  test.each([
    ['another month', '2026-01-15', '2026-04-15'],
    ['another year', '2026-08-15', '2025-08-15'],
    ['a shorter month', '2026-01-31', '2026-02-28'],
    ['the first allowed month', '2026-01-15', '2025-06-20'],
    ['the last allowed month', '2026-01-15', '2027-01-10'],
  ])('only moves the highlight when the wheel turns to %s', (_description, value, date) => {
    render(buildPicker('ios', { value }));

    pickDate(date);

    expect(onSelect).not.toHaveBeenCalled();
    expect(renderSheet).toHaveBeenLastCalledWith(expect.anything(), date);
  });

  test('selects a tapped day in the month that the wheel turned to', () => {
    render(buildPicker('ios'));
    pickDate('2026-04-15');

    pickDate('2026-04-16');

    expect(onSelect.mock.calls).toEqual([['2026-04-16']]);
  });
});
