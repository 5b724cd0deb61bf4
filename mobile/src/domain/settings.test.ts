import { DEFAULT_SETTINGS, getThresholdDays, indexThresholds, mergeSettings } from './settings';

test("uses a state's own threshold", () => {
  expect(getThresholdDays(indexThresholds([{ state: 'NY', days: 10 }]), 'NY')).toBe(10);
});

test('defaults to a threshold of 183 days', () => {
  expect(getThresholdDays({ NY: 10 }, 'CA')).toBe(183);
});

test('merging changes only the given settings', () => {
  expect(mergeSettings(DEFAULT_SETTINGS, { warnMarginDays: 5 })).toEqual({
    ...DEFAULT_SETTINGS,
    warnMarginDays: 5,
  });
});

test('merging null clears the home state', () => {
  const settings = mergeSettings({ ...DEFAULT_SETTINGS, homeState: 'FL' }, { homeState: null });

  expect(settings.homeState).toBeNull();
});

test('merging keeps the higher alert status of each key', () => {
  const settings = mergeSettings(
    { ...DEFAULT_SETTINGS, lastAlertByState: { '2026:NY': 'reached', '2026:CA': 'approaching' } },
    { lastAlertByState: { '2026:NY': 'approaching', '2026:CA': 'reached' } },
  );

  expect(settings.lastAlertByState).toEqual({ '2026:NY': 'reached', '2026:CA': 'reached' });
});
