import hmac

from mastline.core.settings import get_settings


def compute_keyed_digest(value: str) -> str:
    """Hash a short secret with SECRET_KEY, so that a database dump is not enough to guess it."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), value.encode(), "sha256").hexdigest()
