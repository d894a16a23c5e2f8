from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from mastline.fuel.rules.consumption import (
    DayFigures,
    KnownLevel,
    compute_recorded_days,
    merge_days,
)
from mastline.fuel.rules.forecast import (
    compute_daily_mean,
    compute_days_to_empty,
    compute_litres_to_bring,
    suggest_burn_rate,
)
from tests.fuel.tank_traces import START, Trace


def build_level(day, volume_l, filled_l=0):
    return KnownLevel((START + timedelta(days=day)).timestamp(), volume_l, filled_l)


def build_day(litres, coverage=1, lost_l=0):
    return DayFigures(START.date(), litres, coverage, is_estimated=False, lost_l=lost_l)


def test_day_with_a_fill_consumes_opening_plus_fill_minus_closing():
    first_day = Trace(opening_l=400).add_step(12, 300).analyse().days[0]

    assert (first_day.litres, first_day.filled_l, first_day.is_estimated) == (30, 300, False)


def test_loss_is_part_of_its_day_and_reported_separately():
    days = Trace().add_step(26, -80).analyse().days

    assert [(day.litres, day.lost_l) for day in days] == [(30, 0), (110, 80), (30, 0)]


def test_missing_midnight_marks_both_days_estimated():
    days = Trace().add_outage(20, 30).analyse().days

    assert [(day.litres, day.is_estimated) for day in days] == [(30, True), (30, True), (30, False)]


def test_sample_from_a_reset_clock_adds_no_days():
    trace = Trace()
    trace.hours[0] = -24 * 365 * 50

    assert len(trace.analyse().days) == 3


def test_noise_does_not_accumulate():
    days = Trace(hours=240, opening_l=900).add_noise(10).analyse().days

    assert 285 < sum(day.litres for day in days) < 315


def test_negative_day_is_kept():
    days = Trace(duty_cycle=0).add_step(12, 10).analyse().days

    assert days[0].litres == -10


def test_day_on_which_the_clocks_change_has_23_hours():
    zone = ZoneInfo("Europe/London")
    trace = Trace(start=datetime(2026, 3, 28, tzinfo=UTC))

    days = {figures.day: figures for figures in trace.analyse(zone=zone).days}

    assert (days[date(2026, 3, 29)].run_hours, days[date(2026, 3, 29)].coverage) == (11.5, 1)


def test_consumption_between_recorded_levels_is_spread_as_estimated():
    days = compute_recorded_days([build_level(0, 400), build_level(3, 610, filled_l=300)], UTC)

    assert [(day.litres, day.is_estimated) for day in days] == [(30, True)] * 3


def test_one_recorded_level_gives_no_day():
    assert compute_recorded_days([build_level(0, 400)], UTC) == []


def test_merge_keeps_the_preferred_day_at_equal_coverage():
    assert merge_days([build_day(30)], [build_day(45)])[0].litres == 30


def test_merge_takes_the_day_with_more_coverage():
    assert merge_days([build_day(5, coverage=0.2)], [build_day(45)])[0].litres == 45


def test_days_to_empty_keeps_a_reserve():
    assert compute_days_to_empty(350, 1000, daily_mean_l=30) == 10


def test_days_to_empty_is_unknown_without_consumption():
    assert compute_days_to_empty(350, 1000, daily_mean_l=0) is None


def test_days_to_empty_is_unknown_with_negligible_consumption():
    assert compute_days_to_empty(350, 1000, daily_mean_l=5e-324) is None


def test_days_to_empty_is_zero_below_the_reserve():
    assert compute_days_to_empty(20, 1000, daily_mean_l=None) == 0


def test_daily_mean_follows_a_recent_rise():
    assert compute_daily_mean([build_day(10)] * 4 + [build_day(40)] * 3) == 40


def test_daily_mean_ignores_a_recent_fall():
    assert compute_daily_mean([build_day(45)] * 4 + [build_day(10)] * 3) == 30


def test_daily_mean_excludes_losses_and_incomplete_days():
    assert compute_daily_mean([build_day(110, lost_l=80), build_day(3, coverage=0.1)]) == 30


def test_litres_to_bring_fill_the_tank_to_95_percent():
    assert compute_litres_to_bring(350, 1000) == 600


def test_suggested_burn_rate_excludes_losses():
    assert suggest_burn_rate(Trace().add_step(26, -80).analyse().days) == 2.5
