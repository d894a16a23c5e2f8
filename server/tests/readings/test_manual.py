from uuid import uuid4

from mastline.readings.sync import select_expired_reading_ids
from tests.support.fuel import (
    build_reading,
    get_hours_ago,
    list_flag_codes,
    post_readings,
    run_fuel_analysis,
)

FAR_AWAY = {"lat": 6.7, "lng": 3.3515}


def build_payload(site, **fields):
    return {"id": str(uuid4()), "siteId": site["id"], **fields}


def create_reading(device, site, measures, **envelope):
    payload = build_payload(site, **measures)
    device.apply("powerReading.create", payload, **envelope)
    return payload["id"]


def test_valid_reading_is_approved_and_replicated(technician, site):
    reading_id = create_reading(technician, site, {"gridKwh": 18420})

    reading = technician.get_record("powerReading", reading_id)
    assert (reading["validation"], reading["source"]) == ("approved", "manual")
    assert reading["userId"] == technician.id


def test_reading_needs_a_location(technician, site):
    result = technician.send("powerReading.create", build_payload(site, gridKwh=1), location=None)

    assert result["error"]["message"] == "Location is required to record site work"


def test_reading_needs_a_value(technician, site):
    assert technician.send("powerReading.create", build_payload(site))["statusCode"] == 422


def test_reading_needs_an_asset_of_its_site(technician, site):
    payload = build_payload(site, gridKwh=1, assetId=str(uuid4()))

    assert technician.send("powerReading.create", payload)["error"]["code"] == "asset_not_found"


def test_reading_for_another_technicians_site_is_refused(organisation, site):
    stranger = organisation.create_user("technician")

    assert stranger.send("powerReading.create", build_payload(site, gridKwh=1))["statusCode"] == 404


def test_each_distant_reading_is_its_own_queue_entry(technician, supervisor, site):
    create_reading(technician, site, {"batteryV": 48}, location=FAR_AWAY)

    create_reading(technician, site, {"batteryV": 49}, location=FAR_AWAY)

    entries = supervisor.list_records("powerReading")
    assert list(map(list_flag_codes, entries)) == [["distance_exceeded"]] * 2


def test_reading_is_compared_with_telemetry(technician, site, integration_client):
    post_readings(integration_client, [build_reading(site, get_hours_ago(1), dgRunHours=500)])

    reading_id = create_reading(technician, site, {"dgRunHours": 400})

    reading = technician.get_record("powerReading", reading_id)
    assert list_flag_codes(reading) == ["run_hours_decreased"]


def test_author_is_told_of_a_rejection(technician, supervisor, site):
    reading_id = create_reading(technician, site, {"batteryV": 480})

    supervisor.apply("powerReading.reject", {"id": reading_id, "reason": "Decimal point missing"})

    [notification] = technician.list_records("notification")
    assert (notification["kind"], notification["body"]) == (
        "reading_rejected",
        "Decimal point missing",
    )


def test_rejection_restores_the_previous_latest_value(technician, supervisor, site):
    create_reading(technician, site, {"gridKwh": 100}, occurredAt=get_hours_ago(48))
    reading_id = create_reading(technician, site, {"gridKwh": 9100})
    run_fuel_analysis()

    supervisor.apply("powerReading.reject", {"id": reading_id, "reason": "Wrong meter"})
    run_fuel_analysis()

    assert supervisor.get_record("siteConsumption", site["id"])["gridKwh"]["value"] == 100


def test_old_reading_expires_unless_it_is_flagged(technician, site, db_session):
    approved_id = create_reading(technician, site, {"batteryV": 48})
    create_reading(technician, site, {"batteryV": 480})

    expired_ids = db_session.exec(select_expired_reading_ids(get_hours_ago(-31 * 24)))

    assert list(map(str, expired_ids)) == [approved_id]
