// The label, rule, keyboard and autofill hint of each input that several forms share.

import {
  validateCode,
  validateEmail,
  validateName,
  validateNewPassword,
} from '../../domain/accountValidation';
import { fonts } from '../../theme';

const EXACT_TEXT = { autoCapitalize: 'none', autoCorrect: false } as const;

export const NAME_FIELD = {
  label: 'Name',
  rules: { validate: validateName },
  autoCapitalize: 'words',
  autoComplete: 'name',
} as const;

export const EMAIL_FIELD = {
  ...EXACT_TEXT,
  label: 'Email',
  rules: { validate: validateEmail },
  inputMode: 'email',
  autoComplete: 'email',
} as const;

export const CURRENT_PASSWORD_FIELD = {
  ...EXACT_TEXT,
  label: 'Password',
  rules: { required: 'Enter your password.' },
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD = {
  ...EXACT_TEXT,
  label: 'New password',
  hint: 'At least 8 characters.',
  rules: { validate: validateNewPassword },
  secureTextEntry: true,
  autoComplete: 'new-password',
} as const;

export const CODE_FIELD = {
  label: 'Code',
  rules: { validate: validateCode },
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'one-time-code',
  style: { fontFamily: fonts.monoMedium, letterSpacing: 2 },
} as const;
