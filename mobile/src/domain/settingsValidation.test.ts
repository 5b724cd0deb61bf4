import { THRESHOLD_LIMITS } from './settings';
import { validateDayCount } from './settingsValidation';

test.each(['1', '366', ' 183 ', '030'])('accepts %j', text => {
  expect(validateDayCount(text, THRESHOLD_LIMITS)).toBeUndefined();
});

test.each(['', ' ', '0', '367', '-5', '18.5', '1,5', '1e2', '0x10', '1 8', 'ten'])(
  'rejects %j and names the limits',
  text => {
    expect(validateDayCount(text, THRESHOLD_LIMITS)).toBe('Enter a whole number from 1 to 366.');
  },
);
