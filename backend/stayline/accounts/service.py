from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.errors import (
    AccountHasLinksError,
    EmailAlreadyVerifiedError,
    WrongPasswordError,
)
from stayline.accounts.models import Role, User
from stayline.accounts.queries import build_active_link_filter, flush_unique_email, lock_user
from stayline.accounts.schemas import AccountUpdate, PasswordChange
from stayline.auth.mailed_codes import issue_verification_code
from stayline.auth.models import MailedCode, RefreshSession
from stayline.auth.passwords import hash_password, verify_password
from stayline.config import Config
from stayline.mail.models import OutboxMail
from stayline.settings.models import Settings
from stayline.sharing.models import Invite, InviteStatus


async def update_account(session: AsyncSession, user: User, changes: AccountUpdate) -> None:
    # Accepting an invite takes the same lock, so no link can appear during a role change.
    await lock_user(session, user)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.role is not None and changes.role is not user.role:
        await change_role(session, user, changes.role)
    if changes.email is not None and changes.email != user.email:
        await change_email(session, user, changes.email)
    await session.commit()


async def change_role(session: AsyncSession, user: User, role: Role) -> None:
    if await session.scalar(select(exists().where(build_active_link_filter(user.id)))):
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
    await delete_answered_invites(session, user.email)
    await session.execute(delete(MailedCode).where(MailedCode.user_id == user.id))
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
    verified_hash = user.password_hash
    is_match = await verify_password(
        session,
        password=change.current_password,
        password_hash=verified_hash,
        rate_limit_key=str(user.id),
    )
    if not is_match:
        raise WrongPasswordError
    # Returns the connection to the pool while bcrypt runs.
    await session.commit()
    new_hash = await hash_password(config, change.new_password)

    await lock_user(session, user)
    if user.password_hash != verified_hash:
        raise WrongPasswordError
    user.password_hash = new_hash
    await session.execute(
        delete(RefreshSession).where(
            RefreshSession.user_id == user.id, RefreshSession.id != current_refresh_session_id
        )
    )
    await session.commit()


async def delete_account(session: AsyncSession, user: User) -> None:
    """Delete the user, the rows that cascade from it, and the rows that hold its address."""
    await lock_user(session, user)
    if await is_address_owner(session, user):
        await session.execute(delete(Invite).where(Invite.email == user.email))
        await session.execute(delete(OutboxMail).where(OutboxMail.recipient == user.email))
    else:
        await delete_answered_invites(session, user.email)
    await session.delete(user)
    await session.commit()


async def is_address_owner(session: AsyncSession, user: User) -> bool:
    """Return whether user entered a confirmation code or an invite code sent to its address."""
    has_accepted_invite = exists().where(
        Invite.email == user.email, Invite.status == InviteStatus.ACCEPTED
    )
    return bool(user.email_verified_at or await session.scalar(select(has_accepted_invite)))


async def delete_answered_invites(session: AsyncSession, email: str) -> None:
    is_answered = Invite.status.in_([InviteStatus.ACCEPTED, InviteStatus.DECLINED])
    await session.execute(delete(Invite).where(Invite.email == email, is_answered))
