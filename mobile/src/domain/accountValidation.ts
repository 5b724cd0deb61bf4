// Each function returns the message for an invalid value, or undefined for a valid one.

import { Buffer } from 'buffer';
import { countCharacters } from './text';

export const CODE_LENGTH = 8;
const MAX_NAME_LENGTH = 100;
const MIN_PASSWORD_LENGTH = 8;
// The input limit of bcrypt on the server.
const MAX_PASSWORD_BYTES = 72;
// Catches typos only. The server decides what a valid address is.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function validateName(name: string): string | undefined {
  if (name.trim() === '') {
    return 'Enter your name.';
  }
  return countCharacters(name.trim()) > MAX_NAME_LENGTH
    ? `Use at most ${MAX_NAME_LENGTH} characters.`
    : undefined;
}

export function validateEmail(email: string): string | undefined {
  return EMAIL_PATTERN.test(email.trim())
    ? undefined
    : 'Enter an email address, like name@example.com.';
}

export function validateNewPassword(password: string): string | undefined {
  if (countCharacters(password) < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  return Buffer.byteLength(password) > MAX_PASSWORD_BYTES
    ? `Use at most ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`
    : undefined;
}

export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export function validateCode(code: string): string | undefined {
  return normalizeCode(code).length === CODE_LENGTH
    ? undefined
    : `Enter the ${CODE_LENGTH}-character code from the email.`;
}
