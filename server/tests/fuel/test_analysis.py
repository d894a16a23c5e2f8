import random
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from mastline.changes.access import select_accessible_site_ids
from mastline.fuel.jobs import analyse_field_work
from mastline.fuel.monthly import summarise_month
from mastline.fuel.rules.consumption import get_midnight
from tests.fuel.tank_traces import Trace
from tests.support.fuel import (
    build_reading,
    build_trace_readings,
    create_fill,
    get_hours_ago,
    list_flag_codes,
    post_readings,
    run_fuel_analysis,
)

LAGOS = ZoneInfo("Africa/Lagos")


def get_past_midnight(days_ago):
    return get_midnight(datetime.now(LAGOS).date() - timedelta(days=days_ago), LAGOS)


def build_trace(day_count=3, **options):
    """Build a trace that ends at the last midnight."""
    return Trace(hours=24 * day_count, start=get_past_midnight(day_count), **options)


@pytest.fixture
def analyse_readings(integration_client):
    def analyse(readings, batch_size=1000):
        for offset in range(0, len(readings), batch_size):
            post_readings(integration_client, readings[offset : offset + batch_size])
            run_fuel_analysis()

    return analyse


def list_open_alarms(device):
    return [alarm for alarm in device.list_records("alarm") if alarm["clearedAt"] is None]


def test_consumption_has_days_level_and_forecast(analyse_readings, metered_site, technician):
    analyse_readings(build_trace_readings(metered_site, build_trace(opening_l=440)))

    record = technician.get_record("siteConsumption", metered_site["id"])
    assert record["dailyLitres"] == [None] * 26 + [30, 30, 30, None]
    assert (record["tankLevel"]["litres"], record["tankLevel"]["source"]) == (350, "sensor")
    assert (record["daysToEmpty"], record["litresToBring"]) == (10, 600)
    assert (record["suggestedBurnRateLph"], record["dgRunHours"]["value"]) == (2.5, 1036)


def test_consumption_marks_fills_losses_and_estimates(analyse_readings, metered_site, technician):
    trace = build_trace().add_step(12, 300).add_outage(22, 27).add_step(58, -80)

    analyse_readings(build_trace_readings(metered_site, trace))

    record = technician.get_record("siteConsumption", metered_site["id"])
    assert record["fills"] == [{"dayIndex": 26, "litres": 300}]
    assert record["losses"] == [{"dayIndex": 28, "litres": 80}]
    assert record["estimatedDayIndices"] == [26, 27]


def test_site_without_a_sensor_has_estimated_days(technician, site):
    create_fill(technician, site, at=get_past_midnight(11))
    create_fill(technician, site, at=get_past_midnight(1))

    run_fuel_analysis()

    record = technician.get_record("siteConsumption", site["id"])
    assert record["dailyLitres"] == [None] * 18 + [30] * 10 + [None] * 2
    assert record["estimatedDayIndices"] == list(range(18, 28))
    assert (record["tankLevel"]["source"], record["daysToEmpty"]) == ("recorded", 15)


def test_latest_value_outlives_readings_without_it(analyse_readings, site, technician):
    readings = [
        build_reading(site, get_hours_ago(2), batteryV=53.4),
        build_reading(site, get_hours_ago(1), gridKwh=10, batteryV=99),
    ]

    analyse_readings(readings, batch_size=1)

    record = technician.get_record("siteConsumption", site["id"])
    assert (record["batteryV"]["value"], record["gridKwh"]["value"]) == (53.4, 10)


def test_sudden_loss_raises_a_major_alarm(analyse_readings, metered_site, supervisor):
    trace = build_trace().add_step(26, -80)

    analyse_readings(build_trace_readings(metered_site, trace), batch_size=20)

    [loss], [alarm] = supervisor.list_records("fuelLoss"), list_open_alarms(supervisor)
    assert (loss["litres"], datetime.fromisoformat(loss["startedAt"])) == (80, trace.get_time(26))
    assert (alarm["code"], alarm["severity"], alarm["occurrenceCount"]) == ("FUEL_LOSS", "major", 1)


def test_loss_alarm_leaves_the_last_data_time(analyse_readings, metered_site, supervisor):
    trace = build_trace().add_step(26, -80)

    analyse_readings(build_trace_readings(metered_site, trace))

    last_data_at = supervisor.get_record("site", metered_site["id"])["lastDataAt"]
    assert datetime.fromisoformat(last_data_at) == trace.get_time(72)


def test_cleared_loss_alarm_stays_cleared(analyse_readings, metered_site, supervisor):
    readings = build_trace_readings(metered_site, build_trace().add_step(26, -80))
    analyse_readings(readings[:200])
    supervisor.apply("alarm.clear", {"id": list_open_alarms(supervisor)[0]["id"]})

    analyse_readings(readings[200:])

    assert list_open_alarms(supervisor) == []


def test_corrected_burn_rate_withdraws_a_loss(analyse_readings, metered_site, supervisor):
    supervisor.apply("site.update", {"id": metered_site["id"], "burnRateLph": 0.5})
    trace = build_trace(duty_cycle=1).add_outage(20, 50)
    analyse_readings(build_trace_readings(metered_site, trace))
    assert len(supervisor.list_records("fuelLoss")) == 1

    supervisor.apply("site.update", {"id": metered_site["id"], "burnRateLph": 2.5})
    run_fuel_analysis()

    assert supervisor.list_records("fuelLoss") == []


def test_stuck_sensor_raises_a_minor_alarm(analyse_readings, metered_site, supervisor):
    trace = build_trace().set_volume(24, 73, 370)

    analyse_readings(build_trace_readings(metered_site, trace), batch_size=50)

    [alarm] = list_open_alarms(supervisor)
    assert (alarm["code"], alarm["severity"]) == ("FUEL_SENSOR_FAULT", "minor")


def test_recovered_sensor_clears_its_alarm(analyse_readings, metered_site, supervisor):
    trace = build_trace().set_volume(12, 60, 385)

    analyse_readings(build_trace_readings(metered_site, trace), batch_size=50)

    [alarm] = supervisor.list_records("alarm")
    assert alarm["clearedAt"] is not None


@pytest.mark.parametrize(("delivered_l", "codes"), [(300, []), (200, ["sensor_mismatch"])])
def test_telemetry_that_arrives_after_a_fill_checks_it(
    analyse_readings, metered_site, technician, supervisor, delivered_l, codes
):
    trace = build_trace(opening_l=240).add_step(30, delivered_l)
    fill = create_fill(technician, metered_site, at=trace.get_time(31))

    analyse_readings(build_trace_readings(metered_site, trace), batch_size=50)

    record = supervisor.get_record("fuelFill", fill["id"])
    assert (list_flag_codes(record), record["measuredLitres"]) == (codes, delivered_l)


def test_fill_that_arrives_after_the_telemetry_is_checked(
    analyse_readings, metered_site, technician, supervisor, db_session
):
    trace = build_trace(opening_l=240).add_step(30, 200)
    analyse_readings(build_trace_readings(metered_site, trace))
    fill = create_fill(technician, metered_site, at=trace.get_time(31))

    analyse_field_work(db_session, datetime.now(UTC))

    assert list_flag_codes(supervisor.get_record("fuelFill", fill["id"])) == ["sensor_mismatch"]


def test_trace_shows_the_samples_around_a_fill(
    analyse_readings, metered_site, technician, supervisor
):
    trace = build_trace(opening_l=240).add_step(32, 200)
    analyse_readings(build_trace_readings(metered_site, trace))
    fill = create_fill(technician, metered_site, at=trace.get_time(32))

    body = supervisor.get(f"/fuel-fills/{fill['id']}/trace").json()

    assert [point["litres"] for point in body["points"][::16]] == [205, 200, 395]
    assert (body["recordedBeforeLitres"], body["recordedAfterLitres"]) == (200, 500)


def test_order_of_arrival_does_not_change_the_result(
    analyse_readings, organisation, admin, technician
):
    trace = build_trace(day_count=20, opening_l=800).add_step(400, 300).add_noise(10)
    trace.add_step(100, -80).add_step(330, -90).add_outage(230, 250).set_volume(270, 300, 400)
    results = []
    for order in ("at once", "chronological", "shuffled"):
        site = organisation.create_site(technicianId=technician.id, burnRateLph=2.5)
        fill = create_fill(technician, site, at=trace.get_time(400))
        readings = build_trace_readings(site, trace)
        batch_size = 1000 if order == "at once" else 70
        batches = [readings[i : i + batch_size] for i in range(0, len(readings), batch_size)]
        if order == "shuffled":
            random.Random(1).shuffle(batches)

        for batch in batches:
            analyse_readings(batch)

        losses = [loss for loss in admin.list_records("fuelLoss") if loss["siteId"] == site["id"]]
        results.append(
            (
                admin.get_record("siteConsumption", site["id"]) | {"id": None, "siteId": None},
                sorted((loss["endedAt"], loss["litres"]) for loss in losses),
                admin.get_record("fuelFill", fill["id"])["measuredLitres"],
            )
        )

    assert len(results[0][1]) == 2
    assert results[1] == results[0]
    assert results[2] == results[0]


def test_job_without_new_data_changes_nothing(analyse_readings, metered_site, technician):
    analyse_readings(build_trace_readings(metered_site, build_trace()))
    technician.pull()

    run_fuel_analysis(get_hours_ago(-30))

    assert technician.pull() == []


def test_telemetry_waits_for_the_routine_job(integration_client, site, technician, db_session):
    post_readings(integration_client, [build_reading(site, get_hours_ago(1), batteryV=48)])

    analyse_field_work(db_session, datetime.now(UTC))

    assert technician.list_records("siteConsumption") == []


def test_month_is_bounded_by_the_sites_time_zone(
    analyse_readings, metered_site, technician, supervisor, db_session
):
    start = datetime(2026, 2, 28, tzinfo=LAGOS)
    trace = Trace(start=start, opening_l=230).add_step(24.25, 300).add_step(50, -80)
    fill = create_fill(technician, metered_site, at=trace.get_time(24.5))
    supervisor.apply("fuelFill.approve", {"id": fill["id"]})
    analyse_readings(build_trace_readings(metered_site, trace))

    [month] = summarise_month(
        db_session, select_accessible_site_ids(supervisor.user.id), date(2026, 3, 9)
    )

    assert (month.fill_count, month.approved_l, month.measured_l) == (1, 300, 300)
    assert (month.consumed_l, month.lost_l, month.run_hours, month.day_count) == (140, 80, 24, 2)
