"""Logging. Uvicorn logs each request's method, path and status; never its headers or body."""

import logging

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
# Uvicorn reports HTTP requests to the first logger and WebSocket handshakes to the second.
REQUEST_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def configure_logging() -> None:
    logging.basicConfig(format=LOG_FORMAT)
    logging.getLogger("mastline").setLevel(logging.INFO)
    for logger_name in REQUEST_LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(remove_query_string)


def remove_query_string(record: logging.LogRecord) -> bool:
    """A query string can hold search text, or a key that an integrator put there by mistake."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) and value.startswith("/") else value
            for value in record.args
        )
    return True
