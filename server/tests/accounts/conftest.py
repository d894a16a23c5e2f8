from tests.support.mail import inbox, smtp_port  # noqa: F401
