import type { SecureStorage } from '../platform/services';

export interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** Set while a refresh is unanswered, so that its retry is not taken for a stolen token. */
  idempotencyKey?: string;
}

/** Resolves to null when the keychain is empty or holds another user's tokens. */
export async function readTokens(
  secureStorage: SecureStorage,
  userId: string,
): Promise<StoredTokens | null> {
  const secret = await secureStorage.readSecret();
  const tokens: StoredTokens | null = secret === null ? null : JSON.parse(secret);
  return tokens?.userId === userId ? tokens : null;
}

export function writeTokens(secureStorage: SecureStorage, tokens: StoredTokens): Promise<void> {
  return secureStorage.writeSecret(JSON.stringify(tokens));
}
