import secrets

import pytest
from pydantic import ValidationError

from mastline.core.settings import Settings, describe_settings_error

WEAK_KEY_PROBLEM = (
    "SECRET_KEY must be at least 32 random characters; generate one with `openssl rand -hex 32`"
)


@pytest.mark.parametrize(
    ("variable", "value", "expected_problem"),
    [
        ("SECRET_KEY", "", "SECRET_KEY is not set"),
        ("SECRET_KEY", "change-me-0123456789", WEAK_KEY_PROBLEM),
        ("SECRET_KEY", "secret" * 10, WEAK_KEY_PROBLEM),
        ("SMTP_HOST", "127.0.0.1", "SMTP_FROM is required when SMTP_HOST is set"),
        ("DATABASE_URL", "mysql://user:pass@db/x", "DATABASE_URL must start with postgresql://"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, variable, value, expected_problem):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///mastline")
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))
    monkeypatch.delenv("SMTP_FROM", raising=False)
    monkeypatch.setenv(variable, value)

    with pytest.raises(ValidationError) as error:
        Settings()

    assert describe_settings_error(error.value) == f"Invalid settings: {expected_problem}"
