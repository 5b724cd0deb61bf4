import { getStateRule } from './stateRules';
import { STATE_CODES } from './states';

test('says "No state tax on wages" for exactly the nine states without one', () => {
  const states = STATE_CODES.filter(state =>
    getStateRule(state).text.includes('No state tax on wages'),
  );

  expect(states).toEqual(['AK', 'FL', 'NV', 'NH', 'SD', 'TN', 'TX', 'WA', 'WY']);
});

test('gives a state with no recorded rule a general sentence and no citation', () => {
  expect(getStateRule('IL')).toEqual({ text: expect.stringMatching(/^Many states/) });
});
