import {
  validateCode,
  validateEmail,
  validateName,
  validateNewPassword,
} from './accountValidation';

describe('validateName', () => {
  test.each(['', '   '])('requires a name instead of %j', name => {
    expect(validateName(name)).toBe('Enter your name.');
  });

  test('accepts 100 characters, counting an emoji once and no surrounding space', () => {
    expect(validateName(` ${'🗽'.repeat(100)} `)).toBeUndefined();
  });

  test('rejects 101 characters', () => {
    expect(validateName('a'.repeat(101))).toBe('Use at most 100 characters.');
  });
});

describe('validateEmail', () => {
  test.each(['sam@example.com', ' Sam@Example.com ', "o'neil+tax@mail.example.com"])(
    'accepts %j',
    email => {
      expect(validateEmail(email)).toBeUndefined();
    },
  );

  test.each([
    '',
    'sam',
    'sam@example',
    '@example.com',
    'sam@@example.com',
    'sam@example..com',
    'sam@example.com.',
    'sam rivera@example.com',
  ])('rejects %j', email => {
    expect(validateEmail(email)).toBe('Enter an email address, like name@example.com.');
  });
});

describe('validateNewPassword', () => {
  test.each([8, 72])('accepts %i characters', length => {
    expect(validateNewPassword('a'.repeat(length))).toBeUndefined();
  });

  test.each(['a', '🗽'])('rejects 7 times %s as too short', character => {
    expect(validateNewPassword(character.repeat(7))).toBe('Use at least 8 characters.');
  });

  test.each([
    [73, 'a'],
    [37, 'é'],
    [19, '🗽'],
  ])('rejects %i times %s, which exceeds 72 bytes', (length, character) => {
    expect(validateNewPassword(character.repeat(length))).toMatch(/^Use at most 72 characters/);
  });
});

describe('validateCode', () => {
  test.each(['K7QM4XPD', 'k7qm4xpd', ' K7QM 4XPD ', 'K7QM-4XPD'])('accepts %j', code => {
    expect(validateCode(code)).toBeUndefined();
  });

  test.each(['', 'K7QM 4XP', 'K7QM4XPDA'])('rejects %j', code => {
    expect(validateCode(code)).toBe('Enter the 8-character code from the email.');
  });
});
