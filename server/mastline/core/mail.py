"""Plain-text email over SMTP."""

import logging
from dataclasses import dataclass
from typing import Literal

from aiosmtplib import SMTPDataError, SMTPException, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import SecretStr, ValidationError

from mastline.core.settings import get_settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_S = 20
MIN_PERMANENT_FAILURE_CODE = 500

# Only a deferred email is worth another attempt.
DeliveryStatus = Literal["sent", "deferred", "rejected"]


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    body: str


class MailUnavailableError(Exception):
    """The SMTP server is unreachable, or refuses the login or the sender."""


def is_mail_configured() -> bool:
    return get_settings().smtp_host is not None


async def send_email(email: Email) -> DeliveryStatus:
    """A failure that concerns only this email is logged and returned; any other is raised."""
    mailer = FastMail(_build_connection_config())
    try:
        message = MessageSchema(
            recipients=[email.recipient],
            # A header is a single line, and the subject can hold text that users typed.
            subject=" ".join(email.subject.split()),
            body=email.body,
            subtype=MessageType.plain,
        )
        await mailer.send_message(message)
    except ValidationError:
        logger.warning("recipient=%r is not a deliverable address", email.recipient)
        return "rejected"
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        logger.warning("SMTP server refused the email to recipient=%r: %s", email.recipient, error)
        reply = error.recipients[0] if isinstance(error, SMTPRecipientsRefused) else error
        return "rejected" if reply.code >= MIN_PERMANENT_FAILURE_CODE else "deferred"
    except (ConnectionErrors, SMTPException) as error:
        raise MailUnavailableError(str(error)) from error
    return "sent"


async def try_send_email(email: Email) -> None:
    """Send `email` if SMTP is configured, and log a failure. Meant for a background task."""
    if not is_mail_configured():
        return
    try:
        await send_email(email)
    except MailUnavailableError as error:
        logger.error("email to recipient=%r was not sent: %s", email.recipient, error)


def _build_connection_config() -> ConnectionConfig:
    settings = get_settings()
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=settings.smtp_username is not None,
        MAIL_USERNAME=settings.smtp_username or "",
        MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
        MAIL_FROM=settings.smtp_from,
        MAIL_FROM_NAME="Mastline",
        TIMEOUT=SMTP_TIMEOUT_S,
    )
