import { nanoid } from 'nanoid';
import { ApiError } from '../../src/api/apiError';
import type { Schemas } from '../../src/api/types';
import { type AccountRecord, createAccountRecord } from './accountRecord';

interface RefreshSession {
  account: AccountRecord;
  isRevoked: boolean;
  /** A retried refresh adds a token, because its response can overtake the first one. */
  unusedRefreshTokens: string[];
  lastRefresh?: Schemas['RefreshRequest'];
}

function normalizeEmail(email: string) {
  return email.trim().toLowerCase();
}

function createInvalidTokenError() {
  return new ApiError(401, {
    code: 'invalid_token',
    message: 'Your sign-in has expired. Sign in again.',
  });
}

function requireActiveSession(session?: RefreshSession) {
  if (session?.account.isDeleted) {
    throw new ApiError(401, { code: 'account_deleted', message: 'This account was deleted.' });
  }
  if (!session || session.isRevoked) {
    throw createInvalidTokenError();
  }
  return session;
}

/** The accounts and sign-ins that the in-memory API clients of several devices share. */
export class InMemoryServer {
  private readonly accounts: AccountRecord[] = [];
  private readonly sessionsByAccessToken = new Map<string, RefreshSession>();
  private readonly sessionsByRefreshToken = new Map<string, RefreshSession>();
  private expiredAccessTokens = new Set<string>();

  findAccount(email: string) {
    return this.accounts.find(
      account => account.user.email === normalizeEmail(email) && !account.isDeleted,
    );
  }

  signUp(request: Schemas['SignUpRequest']) {
    if (this.findAccount(request.email)) {
      const message = 'This address already has an account.';
      throw new ApiError(409, { code: 'email_taken', message, fields: { email: message } });
    }
    this.accounts.push(createAccountRecord({ ...request, email: normalizeEmail(request.email) }));
    return this.signIn(request);
  }

  signIn({ email, password }: Schemas['LoginRequest']) {
    const account = this.findAccount(email);
    if (!account || account.password !== password) {
      throw new ApiError(401, { code: 'invalid_credentials', message: 'Wrong email or password.' });
    }
    return {
      ...this.issueTokens({ account, isRevoked: false, unusedRefreshTokens: [] }),
      user: account.user,
    };
  }

  refreshTokens(request: Schemas['RefreshRequest']) {
    const { refreshToken, idempotencyKey } = request;
    const session = requireActiveSession(this.sessionsByRefreshToken.get(refreshToken));
    const isRetry =
      idempotencyKey &&
      idempotencyKey === session.lastRefresh?.idempotencyKey &&
      refreshToken === session.lastRefresh.refreshToken;
    if (session.unusedRefreshTokens.includes(refreshToken)) {
      session.unusedRefreshTokens = [];
    } else if (!isRetry) {
      session.isRevoked = true;
      throw createInvalidTokenError();
    }
    session.lastRefresh = request;
    return this.issueTokens(session);
  }

  signOut({ refreshToken }: Schemas['LogoutRequest']) {
    const session = this.sessionsByRefreshToken.get(refreshToken);
    if (session) {
      session.isRevoked = true;
    }
  }

  authenticateRequest(accessToken: string) {
    const session = requireActiveSession(this.sessionsByAccessToken.get(accessToken));
    if (this.expiredAccessTokens.has(accessToken)) {
      throw createInvalidTokenError();
    }
    return session.account;
  }

  expireAccessTokens() {
    this.expiredAccessTokens = new Set(this.sessionsByAccessToken.keys());
  }

  revokeSessions() {
    for (const session of this.sessionsByRefreshToken.values()) {
      session.isRevoked = true;
    }
  }

  private issueTokens(session: RefreshSession) {
    const tokens = { accessToken: nanoid(), refreshToken: nanoid() };
    session.unusedRefreshTokens.push(tokens.refreshToken);
    this.sessionsByAccessToken.set(tokens.accessToken, session);
    this.sessionsByRefreshToken.set(tokens.refreshToken, session);
    return tokens;
  }
}
