import { nanoid } from 'nanoid';
import type { RunWithAccessToken } from '../api/apiClient';
import { ApiError, hasErrorCode } from '../api/apiError';
import { createTaskQueue } from '../stores/taskQueue';
import type { Services } from './services';
import { readTokens, type StoredTokens, writeTokens } from './tokenStorage';

export type RevocationReason = 'expired' | 'accountDeleted';

interface TokenManager {
  runWithAccessToken: RunWithAccessToken;
  /** Makes every later request fail, and resolves after the last keychain write. */
  stop(): Promise<void>;
}

function createSignedOutError(): ApiError {
  return new ApiError(401, { code: 'invalid_token', message: 'Sign in again to continue.' });
}

/** Calls `onRevoked` only on the server's word, never on a timeout, a 5xx or a keychain error. */
export function createTokenManager(
  { api, secureStorage }: Pick<Services, 'api' | 'secureStorage'>,
  userId: string,
  onRevoked: (reason: RevocationReason) => void,
): TokenManager {
  let cachedTokens: StoredTokens | null = null;
  let pendingRefresh: Promise<StoredTokens> | null = null;
  let isStopped = false;
  const runExclusive = createTaskQueue();

  function reportRevocation(reason: RevocationReason): void {
    if (!isStopped) {
      isStopped = true;
      onRevoked(reason);
    }
  }

  function getTokens(): Promise<StoredTokens> {
    return runExclusive(async () => {
      cachedTokens ??= await readTokens(secureStorage, userId);
      if (!cachedTokens || isStopped) {
        reportRevocation('expired');
        throw createSignedOutError();
      }
      return cachedTokens;
    });
  }

  function saveTokens(tokens: StoredTokens): Promise<StoredTokens> {
    return runExclusive(async () => {
      if (isStopped) {
        throw createSignedOutError();
      }
      await writeTokens(secureStorage, tokens);
      cachedTokens = tokens;
      return tokens;
    });
  }

  async function refreshTokens(rejectedAccessToken: string): Promise<StoredTokens> {
    const tokens = await getTokens();
    if (tokens.accessToken !== rejectedAccessToken) {
      return tokens;
    }
    const { refreshToken, idempotencyKey = nanoid() } = tokens;
    await saveTokens({ ...tokens, idempotencyKey });
    try {
      return await saveTokens({
        userId,
        ...(await api.auth.refreshTokens({ refreshToken, idempotencyKey })),
      });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        reportRevocation('expired');
      }
      throw error;
    }
  }

  const sendWithRefresh: RunWithAccessToken = async sendRequest => {
    const { accessToken } = await getTokens();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) {
        throw error;
      }
    }
    pendingRefresh ??= refreshTokens(accessToken).finally(() => {
      pendingRefresh = null;
    });
    return sendRequest((await pendingRefresh).accessToken);
  };

  return {
    runWithAccessToken: sendRequest =>
      sendWithRefresh(sendRequest).catch(error => {
        if (hasErrorCode(error, 'account_deleted')) {
          reportRevocation('accountDeleted');
        }
        throw error;
      }),
    stop() {
      isStopped = true;
      return runExclusive(() => Promise.resolve());
    },
  };
}
