from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def fixed_start_time(time_machine):
    """The tests' literal dates count from 20 February 2027."""
    time_machine.move_to(datetime(2027, 2, 20, 9, tzinfo=UTC))
