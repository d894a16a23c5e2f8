from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest
from sqlmodel import select

from mastline.models.changes import ChangeCounter
from mastline.models.readings import PowerReading
from mastline.readings.batches import select_changed_readings
from tests.support.fuel import build_reading, get_hours_ago, list_flag_codes, post_readings


def list_validations(db_session):
    return db_session.exec(select(PowerReading.validation).order_by(PowerReading.at)).all()


def build_series(site, measure, values, first_hours_ago=30):
    start = get_hours_ago(first_hours_ago)
    return [
        build_reading(site, start + timedelta(minutes=15 * index), **{measure: value})
        for index, value in enumerate(values)
    ]


def get_sequence(db_session, organisation):
    statement = select(ChangeCounter.sequence).where(ChangeCounter.org_id == organisation.id)
    return db_session.exec(statement).one()


def test_valid_reading_is_approved_and_stays_on_the_server(
    integration_client, site, admin, db_session
):
    post_readings(integration_client, [build_reading(site, get_hours_ago(1), gridKwh=10)])

    assert list_validations(db_session) == ["approved"]
    assert admin.list_records("powerReading") == []


def test_missing_measure_is_stored_as_null(integration_client, site, db_session):
    post_readings(integration_client, [build_reading(site, get_hours_ago(1), gridKwh=0)])

    reading = db_session.exec(select(PowerReading)).one()
    assert (reading.grid_kwh, reading.fuel_level_pct) == (0, None)


def test_invalid_items_fail_alone(integration_client, site):
    at = get_hours_ago(1)
    readings = [
        build_reading({"code": "UNKNOWN"}, at, gridKwh=1),
        build_reading(site, "yesterday", gridKwh=1),
        build_reading(site, "2026-03-01T10:00:00", gridKwh=1),
        build_reading(site, at, gridKwh="NaN"),
        build_reading({"code": " twr-0142 "}, at, gridKwh=1),
    ]

    results = post_readings(integration_client, readings)

    assert [result["statusCode"] for result in results] == [404, 422, 422, 422, 200]


def test_site_of_another_organisation_is_unknown(other_organisation, site):
    client = other_organisation.create_integration_client()

    [result] = post_readings(client, [build_reading(site, get_hours_ago(1), gridKwh=1)])

    assert result["error"]["code"] == "site_not_found"


def test_more_than_1000_items_are_refused(integration_client, site):
    readings = [build_reading(site, get_hours_ago(1))] * 1001

    assert (
        integration_client.post("/integration/readings", {"readings": readings}).status_code == 422
    )


def test_session_token_is_refused(admin):
    assert admin.post("/integration/readings", {"readings": []}).status_code == 401


def test_replay_is_stored_once(integration_client, site, db_session):
    reading = build_reading(site, get_hours_ago(1), gridKwh=10)
    post_readings(integration_client, [reading, reading])

    results = post_readings(integration_client, [reading])

    assert (results[0]["statusCode"], list_validations(db_session)) == (200, ["approved"])


def test_concurrent_replays_are_stored_once(integration_client, site, db_session):
    readings = build_series(site, "gridKwh", range(50))

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: post_readings(integration_client, readings), range(4)))

    assert len(list_validations(db_session)) == 50


def test_last_data_time_never_moves_backwards(integration_client, site, admin):
    latest_at = get_hours_ago(1)
    post_readings(integration_client, [build_reading(site, latest_at)])

    post_readings(integration_client, [build_reading(site, get_hours_ago(9))])

    assert datetime.fromisoformat(admin.get_record("site", site["id"])["lastDataAt"]) == latest_at


def test_future_reading_is_flagged_and_does_not_postpone_the_silence(
    integration_client, site, admin
):
    post_readings(integration_client, [build_reading(site, get_hours_ago(-48), batteryV=48)])

    assert list_flag_codes(admin.list_records("powerReading")[0]) == ["time_in_future"]
    last_data_at = datetime.fromisoformat(admin.get_record("site", site["id"])["lastDataAt"])
    assert last_data_at <= get_hours_ago(0)


@pytest.mark.parametrize("batch_size", [1, 4])
def test_flagged_counter_is_not_a_baseline(integration_client, site, db_session, batch_size):
    readings = build_series(site, "gridKwh", [100, 5, 6, 101])

    for offset in range(0, 4, batch_size):
        post_readings(integration_client, readings[offset : offset + batch_size])

    assert list_validations(db_session) == ["approved", "flagged", "flagged", "approved"]


def test_late_reading_is_compared_with_its_predecessor_in_time(
    integration_client, site, db_session
):
    first, second, third, fourth = build_series(site, "gridKwh", [100, 110, 120, 115])
    post_readings(integration_client, [first, third])

    post_readings(integration_client, [fourth, second])

    assert list_validations(db_session) == ["approved", "approved", "approved", "flagged"]


def test_other_broken_measure_leaves_a_counter_valid(integration_client, site, admin):
    post_readings(
        integration_client, [build_reading(site, get_hours_ago(2), gridKwh=100, batteryV=99)]
    )

    post_readings(integration_client, [build_reading(site, get_hours_ago(1), gridKwh=50)])

    assert sorted(map(list_flag_codes, admin.list_records("powerReading"))) == [
        ["battery_voltage_out_of_range"],
        ["grid_kwh_decreased"],
    ]


def test_broken_sensor_gives_one_queue_entry(integration_client, site, admin):
    readings = build_series(site, "fuelLevelPct", [130] * 96)

    post_readings(integration_client, readings[:50])
    post_readings(integration_client, readings[50:])

    [entry] = admin.list_records("powerReading")
    assert entry["repeatCount"] == 95
    assert entry["flags"] == [{"code": "fuel_level_out_of_range", "observed": 130, "expected": 100}]


def test_decision_on_an_entry_covers_its_repeats(integration_client, site, admin, db_session):
    post_readings(integration_client, build_series(site, "fuelLevelPct", [130] * 3))
    [entry] = admin.list_records("powerReading")

    admin.apply("powerReading.reject", {"id": entry["id"], "reason": "Float is stuck"})

    assert list_validations(db_session) == ["rejected"] * 3


def test_approved_lower_counter_is_the_new_baseline(integration_client, site, admin, db_session):
    readings = build_series(site, "gridKwh", [9000, 1, 2, 3])
    post_readings(integration_client, readings[:3])
    admin.apply("powerReading.approve", {"id": admin.list_records("powerReading")[0]["id"]})

    post_readings(integration_client, readings[3:])

    assert list_validations(db_session) == ["approved"] * 4


def test_reading_counts_as_changed_when_it_is_approved(
    integration_client, organisation, site, admin, db_session
):
    post_readings(integration_client, build_series(site, "gridKwh", [9000, 1, 2]))
    posted_sequence = get_sequence(db_session, organisation)

    admin.apply("powerReading.approve", {"id": admin.list_records("powerReading")[0]["id"]})

    def list_values(after_sequence, until_sequence):
        statement = select_changed_readings(organisation.id, after_sequence, until_sequence)
        return sorted(reading.grid_kwh for reading, _ in db_session.exec(statement))

    assert list_values(0, posted_sequence) == [9000]
    assert list_values(posted_sequence, get_sequence(db_session, organisation)) == [1, 2]
