"""The emails that carry account codes."""

from sqlmodel import Session

from mastline.accounts.codes import IssuedCode
from mastline.core.mail import Email
from mastline.core.settings import get_settings
from mastline.models.accounts import Organisation


def build_code_email(session: Session, issued_code: IssuedCode) -> Email:
    user = issued_code.user
    if issued_code.purpose == "invitation":
        organisation = session.get_one(Organisation, user.org_id)
        subject = f"Join {organisation.name} on Mastline"
        introduction = (
            f"You have been invited to join {organisation.name} as a {user.role}. "
            "Open the Mastline app and accept your invitation with this code:"
        )
        closing = "The code works once, within 7 days."
    else:
        subject = "Reset your Mastline password"
        introduction = "To choose a new password, enter this code in the Mastline app:"
        closing = (
            "The code works once, within an hour. "
            "If you did not ask for it, ignore this email: your password stays as it is."
        )
    paragraphs = [f"Hello {user.name},", introduction, issued_code.code, closing]
    if public_url := get_settings().public_url:
        paragraphs.append(f"Server address: {public_url}")
    return Email(recipient=user.email, subject=subject, body="\n\n".join(paragraphs))
