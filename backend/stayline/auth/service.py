from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import User
from stayline.accounts.queries import (
    find_and_lock_user,
    flush_unique_email,
    lock_users,
)
from stayline.accounts.schemas import UserResponse
from stayline.auth.errors import InvalidCodeError, InvalidCredentialsError
from stayline.auth.mailed_codes import (
    consume_code,
    delete_codes,
    issue_code,
    issue_verification_code,
    record_code_request,
)
from stayline.auth.models import CodePurpose, RefreshSession
from stayline.auth.passwords import generate_dummy_hash, hash_password, verify_password
from stayline.auth.refresh_sessions import create_refresh_session
from stayline.auth.schemas import (
    LoginRequest,
    PasswordResetConfirmation,
    SignInResponse,
    SignUpRequest,
)
from stayline.clock import get_utc_now
from stayline.config import Config
from stayline.database import SessionFactory
from stayline.rate_limits.service import RateLimit, record_attempt
from stayline.settings.models import DEFAULT_TIME_ZONE, Settings
from stayline.settings.schemas import TIME_ZONE_NAMES
from stayline.sharing.links import remove_all_links

SIGN_UP_LIMIT = RateLimit(
    name="sign_up",
    max_attempts=100,
    window=timedelta(hours=1),
    reason="Too many accounts were created from this network.",
)


async def sign_up(
    session: AsyncSession, config: Config, request: SignUpRequest, client_address: str
) -> SignInResponse:
    await record_attempt(session, SIGN_UP_LIMIT, client_address)
    await session.commit()
    user = User(
        email=request.email,
        password_hash=await hash_password(config, request.password),
        display_name=request.display_name,
        role=request.role,
    )
    session.add(user)
    await flush_unique_email(session)
    time_zone = request.time_zone if request.time_zone in TIME_ZONE_NAMES else DEFAULT_TIME_ZONE
    session.add(Settings(owner_id=user.id, time_zone=time_zone))
    await issue_verification_code(session, user)
    return await commit_sign_in(session, config, user)


async def log_in(
    session: AsyncSession, config: Config, request: LoginRequest, client_address: str
) -> SignInResponse:
    has_email = User.email == request.email
    password_hash = await session.scalar(select(User.password_hash).where(has_email))
    is_match = await verify_password(
        session,
        password=request.password,
        password_hash=password_hash or generate_dummy_hash(config),
        rate_limit_key=f"{request.email} {client_address}",
    )
    if not is_match:
        raise InvalidCredentialsError
    # A password reset that committed while bcrypt ran must not leave this device signed in.
    user = await find_and_lock_user(session, has_email, User.password_hash == password_hash)
    if user is None:
        raise InvalidCredentialsError
    return await commit_sign_in(session, config, user)


async def commit_sign_in(session: AsyncSession, config: Config, user: User) -> SignInResponse:
    token_pair = await create_refresh_session(session, config, user)
    await session.commit()
    return SignInResponse(
        access_token=token_pair.access_token,
        refresh_token=token_pair.refresh_token,
        user=UserResponse.model_validate(user),
    )


async def request_email_verification(session: AsyncSession, user: User) -> None:
    await lock_users(session, user)
    if user.email_verified_at is None:
        await issue_verification_code(session, user)
    await session.commit()


async def confirm_email(session: AsyncSession, user: User, code: str) -> None:
    await lock_users(session, user)
    if user.email_verified_at is None:
        await consume_code(session, user, CodePurpose.EMAIL_VERIFICATION, code)
        user.email_verified_at = get_utc_now()
    await session.commit()


async def record_reset_request(session: AsyncSession, email: str) -> None:
    await record_code_request(session, email, CodePurpose.PASSWORD_RESET)
    await session.commit()


async def issue_reset_code(session_factory: SessionFactory, email: str) -> None:
    async with session_factory.begin() as session:
        user = await find_and_lock_user(session, User.email == email)
        if user is not None:
            await issue_code(session, user, CodePurpose.PASSWORD_RESET)


async def confirm_password_reset(
    session: AsyncSession, config: Config, confirmation: PasswordResetConfirmation
) -> None:
    password_hash = await hash_password(config, confirmation.password)
    user = await find_and_lock_user(session, User.email == confirmation.email)
    if user is None:
        raise InvalidCodeError
    await consume_code(session, user, CodePurpose.PASSWORD_RESET, confirmation.code)
    user.password_hash = password_hash
    if user.email_verified_at is None:
        user.email_verified_at = get_utc_now()
        # Someone other than the owner of the address may have registered it and made the links.
        await remove_all_links(session, user)
    await delete_codes(session, user)
    await session.execute(delete(RefreshSession).where(RefreshSession.user_id == user.id))
    await session.commit()
