import asyncio
import ssl
from email import message_from_bytes, policy
from types import SimpleNamespace

import trustme
from aiosmtpd.smtp import SMTP

from stayline.mail.smtp_mailer import SmtpConfig, SmtpMailer

HOST = "127.0.0.1"


class LocalSmtpServer:
    """An aiosmtpd server on a free port that records messages and gives configurable replies."""

    def __init__(self, ca_file):
        certificate_authority = trustme.CA()
        certificate_authority.cert_pem.write_to_path(ca_file)
        self.ca_file = ca_file
        self.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate_authority.issue_cert(HOST).configure_cert(self.tls_context)
        self.replies = {"RCPT": "250 OK", "DATA": "250 OK"}
        self.messages = []
        self.first_reply_message_count = 1
        self.reply_event = asyncio.Event()

    async def start(self, implicit_tls_context=None, **overrides):
        handler = SimpleNamespace(handle_RCPT=self.handle_recipient, handle_DATA=self.handle_data)
        options = {"hostname": HOST, "tls_context": self.tls_context} | overrides
        self.listener = await asyncio.get_running_loop().create_server(
            lambda: SMTP(handler, **options), HOST, port=0, ssl=implicit_tls_context
        )
        self.port = self.listener.sockets[0].getsockname()[1]

    def create_mailer(self, **overrides):
        defaults = {"port": self.port, "ca_file": self.ca_file, "from_address": "mail@example.com"}
        return SmtpMailer(SmtpConfig(host=HOST, **(defaults | overrides)))

    def defer_replies_until(self, *, message_count):
        self.first_reply_message_count = message_count

    async def handle_recipient(self, _server, _session, envelope, address, _options):
        envelope.rcpt_tos.append(address)
        return self.replies["RCPT"]

    async def handle_data(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        if len(self.messages) >= self.first_reply_message_count:
            self.reply_event.set()
        await self.reply_event.wait()
        return self.replies["DATA"]
