"""Constants that more than one calculation uses."""

SECONDS_PER_HOUR = 3600.0

# Keeps a value that is exactly on a limit from failing through floating-point error.
EPSILON = 1e-9
