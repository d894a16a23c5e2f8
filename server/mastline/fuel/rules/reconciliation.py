"""The fuel balance between two levels that people read from the gauge."""

import math
from dataclasses import dataclass

from mastline.readings.rules import EPSILON

TOLERANCE_SIGMAS = 3.0
GAUGE_ERROR_FRACTION = 0.02
DELIVERY_ERROR_FRACTION = 0.01
BURN_ERROR_FRACTION = 0.05


@dataclass(frozen=True)
class Balance:
    expected_burn_l: float
    expected_closing_l: float
    unexplained_l: float
    tolerance_l: float

    @property
    def is_finding(self) -> bool:
        return self.unexplained_l > self.tolerance_l + EPSILON


def convert_to_litres(level_pct: float, tank_capacity_l: float) -> float:
    return level_pct * tank_capacity_l / 100


def compute_balance(
    *,
    opening_l: float,
    filled_l: float,
    closing_l: float,
    run_hours: float,
    burn_rate_lph: float,
    tank_capacity_l: float,
) -> Balance:
    expected_burn_l = burn_rate_lph * run_hours
    expected_closing_l = opening_l + filled_l - expected_burn_l
    gauge_error_l = GAUGE_ERROR_FRACTION * tank_capacity_l
    combined_error_l = math.hypot(
        gauge_error_l,
        gauge_error_l,
        DELIVERY_ERROR_FRACTION * filled_l,
        BURN_ERROR_FRACTION * expected_burn_l,
    )
    return Balance(
        expected_burn_l=expected_burn_l,
        expected_closing_l=expected_closing_l,
        unexplained_l=expected_closing_l - closing_l,
        tolerance_l=TOLERANCE_SIGMAS * combined_error_l,
    )
