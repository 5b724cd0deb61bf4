import type { StatusAlert } from '../domain/statusAlerts';
import { buildReviewNotification, buildStatusNotification } from './alertNotifications';

function buildAlert(overrides: Partial<StatusAlert> = {}): StatusAlert {
  return {
    key: '2026:NY',
    year: 2026,
    state: 'NY',
    status: 'approaching',
    dayCount: 158,
    plannedDayCount: 0,
    thresholdDays: 183,
    isHomeState: false,
    ...overrides,
  };
}

const HOME_ALERT = buildAlert({ state: 'FL', isHomeState: true });

test('gives the count, the year and the status', () => {
  const { body } = buildStatusNotification([buildAlert({ year: 2024 })]);

  expect(body).toBe('New York: 158 of 183 days in 2024 (Approaching).');
});

test("links to the alert's year", () => {
  expect(buildStatusNotification([buildAlert({ year: 2024 })]).link).toBe('app://dashboard/2024');
});

test('says how many of the days are planned', () => {
  const { body } = buildStatusNotification([buildAlert({ plannedDayCount: 26 })]);

  expect(body).toBe('New York: 158 of 183 days in 2026, including 26 planned (Approaching).');
});

test.each([
  ['approaching', 'Closing in on 183 days at home in Florida'],
  ['reached', 'Milestone: 183 days at home in Florida'],
] as const)('words a home state that is %s as a milestone', (status, expectedTitle) => {
  const { title, body } = buildStatusNotification([{ ...HOME_ALERT, status }]);

  expect(title).toBe(expectedTitle);
  expect(body).not.toMatch(/approaching|reached/i);
});

test('leads with the warning when a milestone comes with it', () => {
  const notification = buildStatusNotification([HOME_ALERT, buildAlert({ year: 2025 })]);

  expect(notification).toMatchObject({
    title: 'Approaching your New York threshold',
    body: 'New York: 158 of 183 days in 2025 (Approaching).\nFlorida: 158 of 183 days in 2026 (Home).',
    link: 'app://dashboard/2025',
  });
});

test('lists four alerts and counts the rest', () => {
  const alerts = Array.from({ length: 30 }, (_, index) => buildAlert({ year: 2026 - index }));

  const { title, body } = buildStatusNotification(alerts);

  expect(title).toBe('30 threshold warnings');
  expect(body.split('\n').slice(4)).toEqual(['And 26 more.']);
});

test('links a review alert to the review screen', () => {
  expect(buildReviewNotification([buildAlert()]).link).toBe('app://detected-days');
});
