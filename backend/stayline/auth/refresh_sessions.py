from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import User
from stayline.auth.access_tokens import encode_access_token
from stayline.auth.errors import AccountDeletedError, InvalidTokenError
from stayline.auth.models import REFRESH_SESSION_IDLE_TIMEOUT, RefreshSession, RefreshToken
from stayline.auth.refresh_tokens import decode_user_id, generate_refresh_token
from stayline.auth.schemas import RefreshRequest, TokenPair
from stayline.clock import get_utc_now
from stayline.config import Config
from stayline.digests import compute_digest


async def create_refresh_session(session: AsyncSession, config: Config, user: User) -> TokenPair:
    refresh_session = RefreshSession(user_id=user.id)
    session.add(refresh_session)
    await session.flush()
    return issue_token_pair(session, config, refresh_session)


async def rotate_tokens(
    session: AsyncSession, config: Config, request: RefreshRequest
) -> TokenPair:
    """Exchange a refresh token for a new pair. Reuse of a token revokes its refresh session."""
    result = await session.execute(
        select(RefreshSession, RefreshToken.generation)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == compute_digest(request.refresh_token))
        .with_for_update(of=RefreshSession)
    )
    row = result.one_or_none()
    if row is None:
        user = await session.get(User, decode_user_id(config, request.refresh_token))
        raise AccountDeletedError if user is None else InvalidTokenError

    refresh_session, token_generation = row
    now = get_utc_now()
    key_hash = compute_digest(request.idempotency_key) if request.idempotency_key else None
    is_idle = now - refresh_session.rotated_at >= REFRESH_SESSION_IDLE_TIMEOUT
    is_unused = token_generation == refresh_session.generation
    # A retry adds a token to the current generation instead of replacing one, because the
    # request that timed out can reach the server after its retry.
    is_retry = (
        token_generation == refresh_session.generation - 1
        and key_hash is not None
        and key_hash == refresh_session.idempotency_key_hash
    )
    if is_idle or not (is_unused or is_retry):
        await session.delete(refresh_session)
        await session.commit()
        raise InvalidTokenError

    if is_unused:
        refresh_session.generation += 1
        refresh_session.idempotency_key_hash = key_hash
        refresh_session.rotated_at = now
    token_pair = issue_token_pair(session, config, refresh_session)
    await session.commit()
    return token_pair


async def revoke_refresh_session(session: AsyncSession, refresh_token: str) -> None:
    refresh_session_id = select(RefreshToken.refresh_session_id).where(
        RefreshToken.token_hash == compute_digest(refresh_token)
    )
    await session.execute(
        delete(RefreshSession).where(RefreshSession.id == refresh_session_id.scalar_subquery())
    )
    await session.commit()


def issue_token_pair(
    session: AsyncSession, config: Config, refresh_session: RefreshSession
) -> TokenPair:
    refresh_token = generate_refresh_token(config, refresh_session.user_id)
    session.add(
        RefreshToken(
            token_hash=compute_digest(refresh_token),
            refresh_session_id=refresh_session.id,
            generation=refresh_session.generation,
        )
    )
    access_token = encode_access_token(
        config, user_id=refresh_session.user_id, refresh_session_id=refresh_session.id
    )
    return TokenPair(access_token=access_token, refresh_token=refresh_token)
