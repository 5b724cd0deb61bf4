from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str
    html: str
    unsubscribe_url: str | None = None


class DeliveryError(Exception):
    """The mail was not sent. The message is logged, so it must not quote the mail or address."""


class PermanentDeliveryError(DeliveryError):
    """The mail was refused, and a retry would be refused too."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send the mail. Any exception other than PermanentDeliveryError causes a retry."""
