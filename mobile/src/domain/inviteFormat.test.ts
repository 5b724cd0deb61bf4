import { formatInviteCode, formatInviteExpiry } from './inviteFormat';

test('splits a code into two groups of four', () => {
  expect(formatInviteCode('K7QM4XDP')).toBe('K7QM 4XDP');
});

test.each([
  ['2026-03-15', '14 days left'],
  ['2026-03-02', '1 day left'],
  ['2026-03-01', 'expires today'],
])('describes an expiry on %s as "%s" on March 1', (expiryDate, expectedText) => {
  expect(formatInviteExpiry(expiryDate, '2026-03-01')).toBe(expectedText);
});
