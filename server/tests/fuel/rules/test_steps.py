import numpy as np
import pytest

from mastline.fuel.rules.matching import RecordedFill
from mastline.fuel.rules.series import Tank
from tests.fuel.tank_traces import Trace

TANK_WITHOUT_BURN_RATE = Tank(capacity_l=1000, burn_rate_lph=None)


def record_fill(trace, hour, litres=300, is_rejected=False):
    return RecordedFill(trace.get_time(hour).timestamp(), litres, is_rejected)


def list_lost_litres(analysis):
    return [round(loss.litres) for loss in analysis.losses]


def list_measured_litres(analysis):
    return [evidence and evidence.measured_l for evidence in analysis.fill_evidence.values()]


def test_sudden_drop_is_a_loss_with_its_litres_and_time():
    trace = Trace().add_step(26, -80, duration_hours=0.5)

    [loss] = trace.analyse().losses

    assert round(loss.litres) == 80
    assert loss.started_s == trace.get_time(26).timestamp()
    assert loss.ended_s == trace.get_time(26.5).timestamp()


def test_two_drops_in_one_night_are_two_losses():
    assert list_lost_litres(Trace().add_step(24, -80).add_step(29, -50).analyse()) == [80, 50]


def test_drop_is_found_under_noise():
    [loss] = Trace().add_step(40, -80).add_noise(10).analyse().losses

    assert loss.litres == pytest.approx(80, abs=15)


def test_drop_below_the_threshold_is_not_a_loss():
    assert Trace().add_step(26, -24).analyse().losses == []


def test_drop_is_not_a_loss_until_24_samples_confirm_it():
    assert Trace(hours=31).add_step(26, -80).analyse().losses == []


def test_drop_during_an_outage_is_a_loss():
    assert list_lost_litres(Trace().add_step(30, -80).add_outage(24, 44).analyse()) == [80]


def test_drop_shortly_after_a_fill_is_a_loss():
    assert list_lost_litres(Trace().add_step(24, 300).add_step(27, -80).analyse()) == [80]


def test_large_drop_is_a_loss_without_a_burn_rate():
    analysis = Trace().add_step(26, -200).analyse(tank=TANK_WITHOUT_BURN_RATE)

    assert list_lost_litres(analysis) == [203]


def test_tank_that_is_drained_and_stays_empty_is_a_loss():
    trace = Trace(duty_cycle=0).add_step(26, -400)

    assert list_lost_litres(trace.analyse()) == [400]


@pytest.mark.parametrize(
    "trace",
    [
        pytest.param(Trace().set_volume(26, 26.25, 50), id="single spike"),
        pytest.param(Trace().set_volume(26, 34, 0), id="drop to 0 that recovers"),
        pytest.param(Trace(duty_cycle=0).set_volume(20, 60, 0), id="long drop to 0 that recovers"),
        pytest.param(Trace(duty_cycle=1).add_outage(20, 60), id="burn during an outage"),
        pytest.param(Trace(duty_cycle=0), id="constant level with the generator off"),
    ],
)
def test_sensor_artefact_raises_nothing(trace):
    analysis = trace.analyse()

    assert (analysis.losses, analysis.faults) == ([], [])


def test_burn_during_an_outage_is_not_a_loss_without_a_burn_rate():
    trace = Trace(duty_cycle=1).add_outage(20, 60)

    assert trace.analyse(tank=TANK_WITHOUT_BURN_RATE).losses == []


def test_daily_temperature_swing_raises_nothing():
    trace = Trace()
    trace.volumes_l += 20 * np.sin(2 * np.pi * trace.hours / 24)

    assert trace.analyse().losses == []


def test_replaced_hour_meter_raises_nothing():
    trace = Trace()
    trace.run_hours[trace.hours > 30] -= 1000

    assert trace.analyse().losses == []


def test_constant_level_while_the_generator_runs_is_a_fault():
    trace = Trace().set_volume(24, 73, 370)

    [fault] = trace.analyse().faults

    assert (fault.started_s, fault.recovered_s) == (trace.get_time(24).timestamp(), None)


def test_recovery_from_a_fault_is_not_a_loss():
    trace = Trace(hours=96).set_volume(24, 72, 370)

    analysis = trace.analyse()

    assert analysis.losses == []
    assert analysis.faults[0].recovered_s == trace.get_time(72).timestamp()


@pytest.mark.parametrize("recorded_hour", [28.5, 30, 32])
def test_fill_is_measured_where_the_data_shows_it(recorded_hour):
    trace = Trace().add_step(30, 200)

    assert list_measured_litres(trace.analyse([record_fill(trace, recorded_hour)])) == [200]


def test_fill_without_a_rise_measures_zero():
    trace = Trace()

    assert list_measured_litres(trace.analyse([record_fill(trace, 30)])) == [0]


def test_delivery_below_the_step_threshold_is_still_measured():
    trace = Trace().add_step(30, 20)

    assert list_measured_litres(trace.analyse([record_fill(trace, 30, litres=20)])) == [20]


def test_delivery_recorded_twice_is_measured_once():
    trace = Trace().add_step(30, 300)
    fills = [record_fill(trace, 30), record_fill(trace, 31)]

    assert list_measured_litres(trace.analyse(fills)) == [300, 0]


@pytest.mark.parametrize(("second_hour", "tolerance_l"), [(30.5, 5), (36, 25)])
def test_fills_within_two_hours_share_one_tolerance(second_hour, tolerance_l):
    trace = Trace(duty_cycle=0)
    fills = [record_fill(trace, 30, litres=20), record_fill(trace, second_hour, litres=20)]

    assert trace.analyse(fills).fill_evidence[1].tolerance_l == tolerance_l


def test_rejected_fill_leaves_the_measured_litres_to_its_correction():
    trace = Trace().add_step(30, 300)
    fills = [record_fill(trace, 30, is_rejected=True), record_fill(trace, 31)]

    assert list_measured_litres(trace.analyse(fills)) == [300, 300]


def test_fill_has_no_evidence_until_enough_samples_follow_it():
    trace = Trace(hours=31).add_step(30, 300)

    assert list_measured_litres(trace.analyse([record_fill(trace, 30)])) == [None]


def test_fill_during_a_sensor_fault_has_no_evidence():
    trace = Trace(hours=96).add_step(48, 300).set_volume(24, 72, 370)

    assert list_measured_litres(trace.analyse([record_fill(trace, 48)])) == [None]


def test_fill_during_a_long_outage_has_no_evidence_without_a_burn_rate():
    trace = Trace(hours=96).add_step(48, 300).add_outage(10, 86)

    analysis = trace.analyse([record_fill(trace, 48)], tank=TANK_WITHOUT_BURN_RATE)

    assert list_measured_litres(analysis) == [None]
