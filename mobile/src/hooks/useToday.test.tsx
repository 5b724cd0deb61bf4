import { act, renderHook } from '@testing-library/react-native';
import { TestDevice } from '../../test/testDevice';
import { RuntimeContext } from './useRuntime';
import { useToday } from './useToday';

function renderTodayInDenver() {
  const { runtime, phone } = new TestDevice();
  const { result } = renderHook(() => useToday('America/Denver'), {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  return { result, phone };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-12-31T23:58:30-07:00') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['keeps the date until midnight', 89_999, '2026-12-31'],
  ['changes the date at midnight', 90_000, '2027-01-01'],
])('%s', (_title, elapsedMs, expectedDate) => {
  const { result } = renderTodayInDenver();

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedDate);
});

test('changes the date on foreground, when no timer has run in the background', () => {
  const { result, phone } = renderTodayInDenver();
  jest.setSystemTime(Date.parse('2027-01-03T08:00:00-07:00'));

  act(() => phone.foregroundEvents.emit());

  expect(result.current).toBe('2027-01-03');
});
