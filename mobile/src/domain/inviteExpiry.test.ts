import { addDays } from './calendarDate';
import { getLocalDate } from './clock';
import { describeInviteExpiry } from './inviteExpiry';

const EXPIRES_AT = '2026-03-15T12:00:00Z';

test.each([
  [14, 'Expires in 14 days'],
  [1, 'Expires in 1 day'],
  [0, 'Expires today'],
  [-1, 'Expired'],
])('describes an invite with %i days left', (remainingDayCount, expectedText) => {
  const today = addDays(getLocalDate(Date.parse(EXPIRES_AT)), -remainingDayCount);

  expect(describeInviteExpiry(EXPIRES_AT, today)).toBe(expectedText);
});
