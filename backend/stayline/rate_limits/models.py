from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import Model


class RateLimitCounter(Model):
    """The attempts of one key in a window that starts at the first of them."""

    __tablename__ = "rate_limit_counters"

    # A key can hold an email address, which must not outlive its account.
    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
