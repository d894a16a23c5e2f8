import pytest

from mastline.fuel.rules.reconciliation import compute_balance


def compute_period(closing_l):
    return compute_balance(
        opening_l=600,
        filled_l=1500,
        closing_l=closing_l,
        run_hours=600,
        burn_rate_lph=2.5,
        tank_capacity_l=1000,
    )


@pytest.mark.parametrize(
    ("closing_l", "unexplained_l", "is_finding"),
    [(300, 300, True), (540, 60, False), (900, -300, False)],
)
def test_only_a_shortfall_above_the_tolerance_is_a_finding(closing_l, unexplained_l, is_finding):
    balance = compute_period(closing_l)

    assert (balance.unexplained_l, balance.is_finding) == (unexplained_l, is_finding)


def test_tolerance_combines_gauge_delivery_and_burn_errors():
    assert round(compute_period(300).tolerance_l) == 245
