import { addDays } from './calendarDate';
import { getLocalDate } from './clock';
import { formatInviteCode, formatInviteExpiry } from './inviteFormat';

const EXPIRES_AT = '2026-03-15T12:00:00Z';

test('splits a code into two groups of four', () => {
  expect(formatInviteCode('K7QM4XDP')).toBe('K7QM 4XDP');
});

test.each([
  [14, 'Expires in 14 days'],
  [1, 'Expires in 1 day'],
  [0, 'Expires today'],
  [-1, 'Expired'],
])('formats an expiry that is %i days ahead as "%s"', (remainingDayCount, expectedText) => {
  const today = addDays(getLocalDate(Date.parse(EXPIRES_AT)), -remainingDayCount);

  expect(formatInviteExpiry(EXPIRES_AT, today)).toBe(expectedText);
});
