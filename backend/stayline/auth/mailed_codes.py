from datetime import timedelta
from hmac import compare_digest

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import User
from stayline.auth.errors import CodeExpiredError, InvalidCodeError
from stayline.auth.models import CodePurpose, MailedCode
from stayline.clock import get_utc_now
from stayline.codes import generate_code
from stayline.digests import compute_digest
from stayline.mail.outbox import enqueue_mail
from stayline.rate_limits.service import RateLimit, record_attempt

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5

CODE_MAIL_LIMIT = RateLimit(
    name="code_mail",
    max_attempts=5,
    window=timedelta(days=1),
    reason="Too many codes were requested for this email address.",
)
MAIL_SUBJECTS = {
    CodePurpose.EMAIL_VERIFICATION: "Confirm your email for Stayline",
    CodePurpose.PASSWORD_RESET: "Reset your Stayline password",
}


async def record_code_request(session: AsyncSession, email: str, purpose: CodePurpose) -> None:
    # With one counter for both purposes, the resets left would reveal a recent sign-up.
    await record_attempt(session, CODE_MAIL_LIMIT, f"{purpose}:{email}")


async def issue_code(session: AsyncSession, locked_user: User, purpose: CodePurpose) -> None:
    """Replace the user's code for purpose and enqueue its mail. The caller commits."""
    code = generate_code()
    await session.merge(
        MailedCode(
            user_id=locked_user.id,
            purpose=purpose,
            code_hash=compute_digest(code),
            failed_attempt_count=0,
            expires_at=get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    enqueue_mail(
        session,
        user_id=locked_user.id,
        to=locked_user.email,
        subject=MAIL_SUBJECTS[purpose],
        template_name=purpose.value,
        context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
    )


async def issue_verification_code(session: AsyncSession, locked_user: User) -> None:
    await record_code_request(session, locked_user.email, CodePurpose.EMAIL_VERIFICATION)
    await issue_code(session, locked_user, CodePurpose.EMAIL_VERIFICATION)


async def consume_code(
    session: AsyncSession, locked_user: User, purpose: CodePurpose, code: str
) -> None:
    """Delete the matching code in the caller's transaction, or commit a failed attempt and raise.

    Only a matching code is reported as expired, so a guess cannot reveal that a code exists.
    """
    mailed_code = await session.get(MailedCode, (locked_user.id, purpose))
    if mailed_code is None:
        raise InvalidCodeError
    if not compare_digest(mailed_code.code_hash, compute_digest(code)):
        mailed_code.failed_attempt_count += 1
        await session.commit()
        raise InvalidCodeError
    is_exhausted = mailed_code.failed_attempt_count >= MAX_CODE_ATTEMPTS
    if is_exhausted or mailed_code.expires_at <= get_utc_now():
        raise CodeExpiredError
    await session.delete(mailed_code)


async def delete_codes(session: AsyncSession, locked_user: User) -> None:
    await session.execute(delete(MailedCode).where(MailedCode.user_id == locked_user.id))
