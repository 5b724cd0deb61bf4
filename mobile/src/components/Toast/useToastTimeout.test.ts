import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setPlatform } from '../../../test/native/platform';
import type { ToastContent } from '../../stores/toastStore';
import { useToastTimeout } from './useToastTimeout';

const PLAIN_TOAST = { message: 'Trip saved' };
const UNDO_TOAST = { message: 'Trip deleted', action: { label: 'Undo', onPress() {} } };

function renderTimeout(initialToast: ToastContent) {
  const startMs = Date.now();
  const elapsedTimesMs: number[] = [];
  const recordTimeout = () => elapsedTimesMs.push(Date.now() - startMs);
  const { rerender } = renderHook((toast: ToastContent) => useToastTimeout(toast, recordTimeout), {
    initialProps: initialToast,
  });
  return { elapsedTimesMs, replaceToast: rerender };
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('ios');
});
afterEach(() => jest.useRealTimers());

test.each([
  { toast: PLAIN_TOAST, hasScreenReader: true, expectedMs: 4_000 },
  { toast: UNDO_TOAST, hasScreenReader: false, expectedMs: 8_000 },
  { toast: UNDO_TOAST, hasScreenReader: true, expectedMs: 60_000 },
])(
  'hides "$toast.message" after $expectedMs ms when hasScreenReader is $hasScreenReader',
  async ({ toast, hasScreenReader, expectedMs }) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(hasScreenReader);
    const { elapsedTimesMs } = renderTimeout(toast);

    await jest.runAllTimersAsync();

    expect(elapsedTimesMs).toEqual([expectedMs]);
  },
);

test("follows Android's accessibility timeout", async () => {
  setPlatform('android');
  jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockResolvedValue(30_000);
  const { elapsedTimesMs } = renderTimeout(PLAIN_TOAST);

  await jest.runAllTimersAsync();

  expect(elapsedTimesMs).toEqual([30_000]);
});

test('gives a toast that replaces another its full duration', async () => {
  const { elapsedTimesMs, replaceToast } = renderTimeout(PLAIN_TOAST);
  await jest.advanceTimersByTimeAsync(3_000);

  replaceToast({ message: 'Name changed' });
  await jest.runAllTimersAsync();

  expect(elapsedTimesMs).toEqual([7_000]);
});
