"""Request limits and retention periods."""

from datetime import timedelta

MEGABYTE = 1024 * 1024

MAX_MUTATION_COUNT = 500
MAX_INTEGRATION_ITEM_COUNT = 1_000
MAX_JSON_BYTES = 5 * MEGABYTE
MAX_PHOTO_BYTES = 15 * MEGABYTE
MAX_PHOTO_PIXEL_COUNT = 50_000_000
MAX_IMPORT_BYTES = 20 * MEGABYTE
MAX_IMPORT_ROW_COUNT = 100_000
MAX_TEXT_LENGTH = 10_000
MAX_NAME_LENGTH = 200
MAX_CODE_LENGTH = 64

# How long finished work stays in replicas, and how long late evidence is accepted.
RETENTION_PERIOD = timedelta(days=30)
