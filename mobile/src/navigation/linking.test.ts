import { getLinkAction } from './linking';

test.each([
  ['app://trip/new', { name: 'TripEditor' }],
  ['app://trip/new/', { name: 'TripEditor' }],
  ['app://invite/K7QM4XDP', { name: 'InviteCode', params: { code: 'K7QM4XDP' } }],
  [
    'app://dashboard/2026',
    { name: 'Tabs', params: { screen: 'Dashboard', params: { year: 2026 } } },
  ],
])('opens %s', (link, expectedPayload) => {
  expect(getLinkAction(link)).toMatchObject({ type: 'NAVIGATE', payload: expectedPayload });
});

test.each([
  'app://unknown',
  'app://',
  'app://invite/%E0%A4%A',
  'app://dashboard/soon',
  'web://trip/new',
])('ignores %s', link => {
  expect(getLinkAction(link)).toBeUndefined();
});

test('keeps the query of a link out of the route params', () => {
  expect(getLinkAction('app://trip/new?tripId=1')).toEqual(getLinkAction('app://trip/new'));
});
