from uuid import uuid4

import pytest

from mastline.fuel.sync import select_expired_fill_ids
from tests.support.device import SITE_POSITION
from tests.support.fuel import (
    build_fill,
    create_fill,
    get_hours_ago,
    list_flag_codes,
    run_fuel_analysis,
)
from tests.support.photos import upload_photo


def upload_receipt(device, fill):
    upload_photo(device, "fuel", fill["id"], id=fill["receiptPhotoId"]).raise_for_status()


def get_outcome(device, fill):
    record = device.get_record("fuelFill", fill["id"])
    return record["validation"], list_flag_codes(record)


def list_notification_kinds(device):
    return [notification["kind"] for notification in device.list_records("notification")]


def test_300_litres_with_a_rise_of_10_points_is_flagged(technician, supervisor, site):
    fill = create_fill(technician, site, levelAfterPct=30)

    record = supervisor.get_record("fuelFill", fill["id"])
    assert record["validation"] == "flagged"
    assert record["flags"] == [{"code": "level_mismatch", "observed": 10, "expected": 30}]


def test_supervisor_is_notified_once_of_a_flagged_fill(technician, supervisor, site):
    fill = create_fill(technician, site, levelAfterPct=30)

    upload_receipt(technician, fill)

    assert list_notification_kinds(supervisor) == ["fill_flagged"]


def test_supervisor_sees_passed_checks_too(technician, supervisor, site):
    fill = create_fill(technician, site, levelAfterPct=48)

    level_check = supervisor.get_record("fuelFill", fill["id"])["checks"][0]
    assert (level_check["outcome"], level_check["observed"]) == ("passed", 28)


def test_technician_does_not_see_the_values_that_would_pass(technician, site):
    fill = create_fill(technician, site, levelAfterPct=30)

    [history_record] = technician.get(f"/sites/{site['id']}/fuel-fills").json()["items"]
    assert history_record == technician.get_record("fuelFill", fill["id"])
    assert (history_record["checks"], history_record["flags"][0]["expected"]) == ([], None)


@pytest.mark.parametrize(
    "fields",
    [
        {"litres": 0},
        {"levelBeforePct": -1},
        {"levelAfterPct": 101},
        {"hourMeter": -1},
        {"receiptPhotoId": None},
    ],
)
def test_impossible_input_is_refused(technician, site, fields):
    assert technician.send("fuelFill.create", build_fill(site, **fields))["statusCode"] == 422


def test_fill_needs_a_location(technician, site):
    result = technician.send("fuelFill.create", build_fill(site), location=None)

    assert result["error"]["code"] == "location_required"


def test_fill_at_a_site_out_of_scope_is_refused(organisation, site):
    stranger = organisation.create_user("technician")

    assert stranger.send("fuelFill.create", build_fill(site))["statusCode"] == 404


@pytest.mark.parametrize(
    ("location", "code"),
    [
        ({"lat": 6.61, "lng": 3.3515}, "distance_exceeded"),
        ({**SITE_POSITION, "isMocked": True}, "location_mocked"),
    ],
)
def test_doubtful_location_is_flagged(technician, site, location, code):
    fill = build_fill(site)

    technician.apply("fuelFill.create", fill, location=location)

    assert get_outcome(technician, fill) == ("flagged", [code])


def test_fill_for_a_deleted_site_is_kept_and_flagged(technician, supervisor, site):
    supervisor.apply("site.delete", {"id": site["id"]})

    fill = create_fill(technician, site)

    assert get_outcome(supervisor, fill) == ("flagged", ["site_archived"])
    assert supervisor.get_record("fuelFill", fill["id"])["siteCode"] == "TWR-0142"


def test_passing_fill_is_pending_without_its_receipt(technician, site):
    assert get_outcome(technician, create_fill(technician, site)) == ("pending", [])


def test_receipt_approves_a_passing_fill(technician, site):
    fill = create_fill(technician, site)

    upload_receipt(technician, fill)

    assert get_outcome(technician, fill) == ("approved", [])


def test_only_the_second_use_of_an_image_is_a_duplicate(organisation, technician, site):
    other_site = organisation.create_site(technicianId=technician.id)
    first_fill, second_fill = create_fill(technician, site), create_fill(technician, other_site)
    upload_receipt(technician, first_fill)

    upload_receipt(technician, second_fill)

    assert get_outcome(technician, first_fill) == ("approved", [])
    assert get_outcome(technician, second_fill) == ("flagged", ["duplicate_receipt"])


def test_reused_photo_id_is_a_duplicate(technician, site):
    first_fill = create_fill(technician, site)
    upload_receipt(technician, first_fill)

    second_fill = create_fill(technician, site, receiptPhotoId=first_fill["receiptPhotoId"])

    assert get_outcome(technician, second_fill) == ("flagged", ["duplicate_receipt"])


@pytest.mark.parametrize(
    ("hours_later", "outcome"), [(71, ("pending", [])), (73, ("flagged", ["receipt_missing"]))]
)
def test_receipt_is_missing_72_hours_after_arrival(technician, site, hours_later, outcome):
    fill = create_fill(technician, site, at=get_hours_ago(200))

    run_fuel_analysis(get_hours_ago(-hours_later))

    assert get_outcome(technician, fill) == outcome


def test_overdue_receipt_still_approves_the_fill(technician, site):
    fill = create_fill(technician, site)
    run_fuel_analysis(get_hours_ago(-73))

    upload_receipt(technician, fill)

    assert get_outcome(technician, fill) == ("approved", [])


def test_earlier_fill_that_arrives_late_flags_its_successor(technician, site):
    later_fill = create_fill(technician, site, hourMeter=1000)

    create_fill(technician, site, at=get_hours_ago(100), hourMeter=1050)

    assert get_outcome(technician, later_fill) == ("flagged", ["hour_meter_decreased"])


def test_rejected_fill_is_not_the_previous_fill(technician, supervisor, site):
    wrong_fill = create_fill(technician, site, at=get_hours_ago(100), hourMeter=9000)
    later_fill = create_fill(technician, site, hourMeter=1000)

    supervisor.apply("fuelFill.reject", {"id": wrong_fill["id"], "reason": "Wrong hour meter"})

    assert get_outcome(technician, later_fill) == ("pending", [])


def test_late_evidence_does_not_overturn_a_decision(technician, supervisor, site):
    fill = create_fill(technician, site, hourMeter=1000)
    supervisor.apply("fuelFill.approve", {"id": fill["id"]})

    create_fill(technician, site, at=get_hours_ago(100), hourMeter=1050)

    assert get_outcome(supervisor, fill) == ("approved", ["hour_meter_decreased"])


def test_new_burn_rate_enables_the_opening_level_check(technician, supervisor, site):
    create_fill(technician, site, at=get_hours_ago(100))
    fill = create_fill(technician, site, hourMeter=1040)
    run_fuel_analysis()

    supervisor.apply("site.update", {"id": site["id"], "burnRateLph": 2.5})
    run_fuel_analysis()

    assert get_outcome(supervisor, fill) == ("flagged", ["opening_level_mismatch"])


def test_rejection_stores_who_and_why_and_tells_the_author(technician, supervisor, site):
    fill = create_fill(technician, site, levelAfterPct=30)

    supervisor.apply("fuelFill.reject", {"id": fill["id"], "reason": "Receipt shows 100 L"})

    record = technician.get_record("fuelFill", fill["id"])
    assert (record["decidedBy"], record["rejectReason"]) == (supervisor.id, "Receipt shows 100 L")
    assert list_notification_kinds(technician) == ["fill_rejected"]


def test_rejection_needs_a_reason(technician, supervisor, site):
    fill = create_fill(technician, site)

    assert (
        supervisor.send("fuelFill.reject", {"id": fill["id"], "reason": " "})["statusCode"] == 422
    )


def test_technician_cannot_approve(technician, site):
    fill = create_fill(technician, site)

    assert technician.send("fuelFill.approve", {"id": fill["id"]})["statusCode"] == 403


def test_supervisor_of_another_region_cannot_approve(organisation, technician, site):
    outsider = organisation.create_user("supervisor", region_ids=[organisation.create_region()])
    fill = create_fill(technician, site)

    assert outsider.send("fuelFill.approve", {"id": fill["id"]})["statusCode"] == 404


def test_supervisor_cannot_review_their_own_fill(supervisor, site):
    fill = create_fill(supervisor, site)

    assert supervisor.send("fuelFill.approve", {"id": fill["id"]})["error"]["code"] == "self_review"


def test_only_supervisor_reviews_their_own_fill(admin, site):
    fill = create_fill(admin, site)

    assert admin.send("fuelFill.approve", {"id": fill["id"]})["statusCode"] == 200


def test_older_opposite_decision_is_refused(technician, supervisor, admin, site):
    fill = create_fill(technician, site, at=get_hours_ago(5))
    admin.apply("fuelFill.reject", {"id": fill["id"], "reason": "No delivery"})

    result = supervisor.send("fuelFill.approve", {"id": fill["id"]}, occurredAt=get_hours_ago(1))

    assert result["error"]["message"] == "This has since been rejected"


def test_history_pages_through_fills_with_equal_times(technician, site):
    at = get_hours_ago(1)
    fill_ids = sorted(create_fill(technician, site, at=at)["id"] for _ in range(3))

    page = technician.get(
        f"/sites/{site['id']}/fuel-fills", params={"beforeId": fill_ids[2], "limit": 1}
    ).json()

    assert ([fill["id"] for fill in page["items"]], page["hasMore"]) == ([fill_ids[1]], True)


def test_history_of_a_site_out_of_scope_is_refused(other_organisation, site):
    assert other_organisation.admin.get(f"/sites/{site['id']}/fuel-fills").status_code == 404


def test_trace_of_an_unknown_fill_is_refused(supervisor):
    assert supervisor.get(f"/fuel-fills/{uuid4()}/trace").status_code == 404


def test_trace_is_for_supervisors(technician, site):
    fill = create_fill(technician, site)

    assert technician.get(f"/fuel-fills/{fill['id']}/trace").status_code == 403


def test_old_fills_expire_except_the_undecided_and_the_latest(
    technician, supervisor, site, db_session
):
    fills = [create_fill(technician, site, at=get_hours_ago(hours)) for hours in (3, 2, 1)]
    supervisor.apply("fuelFill.approve", {"id": fills[0]["id"]})
    supervisor.apply("fuelFill.approve", {"id": fills[2]["id"]})

    expired_ids = db_session.exec(select_expired_fill_ids(get_hours_ago(-31 * 24)))

    assert list(map(str, expired_ids)) == [fills[0]["id"]]
