from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.errors import (
    AccountHasLinksError,
    EmailAlreadyVerifiedError,
    WrongPasswordError,
)
from stayline.accounts.models import Role, User
from stayline.accounts.queries import flush_unique_email, lock_users
from stayline.accounts.schemas import AccountUpdate, PasswordChange
from stayline.auth.mailed_codes import delete_codes, issue_verification_code
from stayline.auth.models import RefreshSession
from stayline.auth.passwords import hash_password, verify_password
from stayline.config import Config
from stayline.mail.models import OutboxMail
from stayline.rate_limits.service import RateLimit, record_attempt
from stayline.settings.models import Settings
from stayline.sharing.links import has_active_link
from stayline.sharing.models import Invite, InviteStatus

# Each attempt mails a new address, or reveals that the address has an account.
EMAIL_CHANGE_LIMIT = RateLimit(
    name="email_change",
    max_attempts=10,
    window=timedelta(days=1),
    reason="You've tried too many email addresses.",
)


async def update_account(session: AsyncSession, user: User, changes: AccountUpdate) -> None:
    if changes.email not in (None, user.email):
        await record_attempt(session, EMAIL_CHANGE_LIMIT, str(user.id))
        await session.commit()
    # Accepting an invite takes the same lock, so no link can appear during a role change.
    await lock_users(session, user)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.role is not None and changes.role is not user.role:
        await change_role(session, user, changes.role)
    if changes.email is not None and changes.email != user.email:
        await change_email(session, user, changes.email)
    await session.commit()


async def change_role(session: AsyncSession, user: User, role: Role) -> None:
    if await has_active_link(session, user):
        raise AccountHasLinksError
    user.role = role
    await session.execute(
        update(Invite)
        .where(Invite.professional_id == user.id, Invite.status == InviteStatus.PENDING)
        .values(status=InviteStatus.REVOKED)
    )
    await session.execute(
        update(Settings)
        .where(Settings.owner_id == user.id)
        .values(tracking_on=False, reminders_on=False)
    )


async def change_email(session: AsyncSession, user: User, email: str) -> None:
    if user.email_verified_at is not None:
        raise EmailAlreadyVerifiedError
    # Account deletion finds invites by the current address only.
    await delete_received_invites(session, user)
    await delete_codes(session, user)
    user.email = email
    await flush_unique_email(session)
    await issue_verification_code(session, user)


async def change_password(
    session: AsyncSession,
    config: Config,
    user: User,
    change: PasswordChange,
    current_refresh_session_id: UUID,
) -> None:
    is_match = await verify_password(
        session,
        password=change.current_password,
        password_hash=user.password_hash,
        rate_limit_key=str(user.id),
    )
    if not is_match:
        raise WrongPasswordError
    # Returns the connection to the pool while bcrypt runs.
    await session.commit()
    new_hash = await hash_password(config, change.new_password)

    await lock_users(session, user)
    user.password_hash = new_hash
    await session.execute(
        delete(RefreshSession).where(
            RefreshSession.user_id == user.id, RefreshSession.id != current_refresh_session_id
        )
    )
    await session.commit()


async def delete_account(session: AsyncSession, user: User) -> None:
    """Delete the user, the rows that cascade from it, and the rows that hold its address."""
    await lock_users(session, user)
    await delete_received_invites(session, user)
    await session.delete(user)
    await session.commit()


async def delete_received_invites(session: AsyncSession, user: User) -> None:
    """Delete the invites to the address of user, and their queued mail."""
    statement = delete(Invite).where(Invite.email == user.email)
    if user.email_verified_at is None:
        # The address may belong to someone else, who has yet to answer the other invites.
        is_answered = Invite.status.in_([InviteStatus.ACCEPTED, InviteStatus.DECLINED])
        statement = statement.where(is_answered)
    sender_ids = (await session.scalars(statement.returning(Invite.professional_id))).all()
    await session.execute(
        delete(OutboxMail).where(
            OutboxMail.user_id.in_(sender_ids), OutboxMail.recipient == user.email
        )
    )
