import { STATE_CODES } from './states';
import { listStatesWithPriority, matchesStateQuery } from './stateSearch';

test('lists the priority states first, then the others by name', () => {
  expect(listStatesWithPriority(['NY', 'AK']).slice(0, 4)).toEqual(['NY', 'AK', 'AL', 'AZ']);
});

test('lists the 50 states and DC once each', () => {
  expect(listStatesWithPriority(['NY', 'NY'])).toHaveLength(51);
});

test.each([
  ['ny', ['NY']],
  [' New Y ', ['NY']],
  ['dakota', ['ND', 'SD']],
  ['kansas', ['KS']],
  ['Ontario', []],
])('the query %j matches %j', (query, expectedStates) => {
  expect(STATE_CODES.filter(state => matchesStateQuery(state, query))).toEqual(expectedStates);
});

test('an empty query matches every state', () => {
  expect(STATE_CODES.every(state => matchesStateQuery(state, ''))).toBe(true);
});
