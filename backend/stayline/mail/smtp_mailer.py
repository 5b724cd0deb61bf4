import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import make_msgid
from typing import Literal, Self

import aiosmtplib
from pydantic import EmailStr, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from stayline.clock import get_utc_now
from stayline.mail.mailer import DeliveryError, Mail, PermanentDeliveryError

SENDER_NAME = "Stayline"
SMTP_TIMEOUT_SECONDS = 15
MIN_PERMANENT_REPLY_CODE = 500
AUTHENTICATION_REQUIRED_REPLY_CODE = 530
# At the default of 78, a long List-Unsubscribe URL is folded into encoded words and stops working.
MAX_HEADER_LINE_LENGTH = 998


class SmtpConfig(BaseSettings):
    """SMTP settings, read from environment variables such as SMTP_HOST."""

    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    # Defaults to 587 for "starttls" and to 465 for "implicit".
    port: int | None = None
    tls_mode: Literal["starttls", "implicit"] = "starttls"
    # Replaces the system's certificate authorities, for a relay with a private certificate.
    ca_file: FilePath | None = None
    username: str | None = None
    password: SecretStr | None = None
    from_address: EmailStr

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class SmtpMailer:
    """A Mailer that sends only over TLS, to a server with a verified certificate."""

    def __init__(self, config: SmtpConfig) -> None:
        self.config = config
        self.tls_context = ssl.create_default_context(cafile=config.ca_file)

    async def send_mail(self, mail: Mail) -> None:
        config = self.config
        requires_utf8 = not mail.to.isascii()
        policy = SMTP.clone(max_line_length=MAX_HEADER_LINE_LENGTH, utf8=requires_utf8)
        try:
            await aiosmtplib.send(
                build_message(mail, config.from_address).as_bytes(policy=policy),
                sender=config.from_address,
                recipients=[mail.to],
                mail_options=["SMTPUTF8"] if requires_utf8 else [],
                hostname=config.host,
                port=config.port,
                username=config.username,
                password=config.password.get_secret_value() if config.password else None,
                start_tls=config.tls_mode == "starttls",
                use_tls=config.tls_mode == "implicit",
                tls_context=self.tls_context,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise build_refusal_error(error.recipients[0]) from None
        except aiosmtplib.SMTPResponseException as error:
            raise build_refusal_error(error) from None
        except aiosmtplib.SMTPException as error:
            raise DeliveryError(error.message) from error


def build_refusal_error(reply: aiosmtplib.SMTPResponseException) -> DeliveryError:
    """Return an error without the text of reply, which can quote the recipient's address."""
    # A refused login or sender is a configuration fault, so it is retried whatever its code.
    is_permanent = (
        isinstance(reply, aiosmtplib.SMTPRecipientRefused | aiosmtplib.SMTPDataError)
        and reply.code >= MIN_PERMANENT_REPLY_CODE
        and reply.code != AUTHENTICATION_REQUIRED_REPLY_CODE
    )
    message = f"SMTP server replied with code {reply.code} ({type(reply).__name__})"
    return PermanentDeliveryError(message) if is_permanent else DeliveryError(message)


def build_message(mail: Mail, from_address: str) -> EmailMessage:
    sender = Address(SENDER_NAME, addr_spec=from_address)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.to
    # "=?" starts an RFC 2047 encoded word, which can decode to a line break and a new header.
    message["Subject"] = mail.subject.replace("=?", "= ?")
    message["Date"] = get_utc_now()
    message["Message-ID"] = make_msgid(domain=sender.domain)
    if mail.unsubscribe_url:
        message["List-Unsubscribe"] = f"<{mail.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_content(mail.text, cte="quoted-printable")
    message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
    return message
