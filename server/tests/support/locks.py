from sqlalchemy import text

from mastline.core.database import get_engine
from tests.support.server import wait_until

COUNT_BLOCKED_BACKENDS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until_transaction_blocks():
    def is_blocked():
        with get_engine().connect() as connection:
            return connection.scalar(COUNT_BLOCKED_BACKENDS) > 0

    wait_until(is_blocked)
