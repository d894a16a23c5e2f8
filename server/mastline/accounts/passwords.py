from passlib.context import CryptContext

# bcrypt alone ignores everything after a password's 72nd byte.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long without a `password_hash`, so that timing does not reveal accounts."""
    return PASSWORD_CONTEXT.verify(password, password_hash)
