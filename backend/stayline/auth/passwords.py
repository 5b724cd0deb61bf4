import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import Annotated

import bcrypt
from pydantic import AfterValidator, Field
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.config import Config
from stayline.rate_limits.service import RateLimit, check_rate_limit, record_attempt
from stayline.schemas import StorableText

MIN_PASSWORD_LENGTH = 8
# bcrypt raises ValueError above this, when verifying too.
MAX_PASSWORD_BYTES = 72

WRONG_PASSWORD_LIMIT = RateLimit(
    name="wrong_password",
    max_attempts=10,
    window=timedelta(minutes=15),
    reason="Too many wrong passwords.",
)

# A burst of logins queues here, and leaves half of the cores and the shared thread pools free.
bcrypt_executor = ThreadPoolExecutor(
    max_workers=max(1, (os.cpu_count() or 1) // 2), thread_name_prefix="bcrypt"
)


def check_max_password_bytes(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(
            f"Use {MAX_PASSWORD_BYTES} characters or fewer. "
            "Accented letters and emoji count as more than one."
        )
    return password


def check_min_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"Use at least {MIN_PASSWORD_LENGTH} characters.")
    return password


Password = Annotated[str, StorableText, AfterValidator(check_max_password_bytes)]
NewPassword = Annotated[
    Password,
    AfterValidator(check_min_password_length),
    Field(description=f"{MIN_PASSWORD_LENGTH} characters to {MAX_PASSWORD_BYTES} UTF-8 bytes"),
]


async def hash_password(config: Config, password: str) -> str:
    """Return the bcrypt hash. Call it outside a transaction, which would hold a connection."""
    password_hash = await asyncio.get_running_loop().run_in_executor(
        bcrypt_executor, bcrypt.hashpw, password.encode(), bcrypt.gensalt(config.bcrypt_rounds)
    )
    return password_hash.decode()


def generate_dummy_hash(config: Config) -> str:
    """Return a hash that matches no password and takes as long to verify as a real one."""
    return bcrypt.gensalt(config.bcrypt_rounds).decode()


async def verify_password(
    session: AsyncSession, *, password: str, password_hash: str, rate_limit_key: str
) -> bool:
    """Return whether password matches, counting a mismatch against WRONG_PASSWORD_LIMIT.

    Commits the session first, so that its connection is back in the pool while bcrypt runs.
    """
    await check_rate_limit(session, WRONG_PASSWORD_LIMIT, rate_limit_key)
    await session.commit()
    is_match = await asyncio.get_running_loop().run_in_executor(
        bcrypt_executor, bcrypt.checkpw, password.encode(), password_hash.encode()
    )
    if is_match:
        # Concurrent guesses all pass the first check.
        await check_rate_limit(session, WRONG_PASSWORD_LIMIT, rate_limit_key)
    else:
        await record_attempt(session, WRONG_PASSWORD_LIMIT, rate_limit_key)
        await session.commit()
    return is_match
