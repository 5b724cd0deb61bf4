from textwrap import indent

from stayline.mail.mailer import Mail


class RecordingMailer:
    """A Mailer that keeps each mail in memory, oldest first."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)


class PrintingMailer(RecordingMailer):
    """A RecordingMailer that also prints each mail's text part."""

    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        print(f"Mail to {mail.to}: {mail.subject}\n{indent(mail.text, '  ')}", flush=True)
