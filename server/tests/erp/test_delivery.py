import hmac
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from mastline.changes.context import WriteContext
from mastline.erp.exports import request_export
from mastline.erp.jobs import run_all_exports, run_due_exports
from mastline.erp.schedule import compute_next_run_time
from mastline.models.assets import Asset
from tests.support.assets import create_asset
from tests.support.fuel import build_reading, get_hours_ago, post_readings


@pytest.fixture
def first_night(admin, receiver):
    return datetime.fromisoformat(admin.get("/erp/settings").json()["nextRunAt"])


def list_statuses(admin):
    return [export["status"] for export in admin.get("/erp/exports").json()["exports"]]


def turn_export_off(admin, receiver):
    admin.request("PUT", "/erp/settings", {"erpExportEnabled": False, "url": receiver.url})


def post_5001_readings(integration_client, site):
    times = [get_hours_ago(200) + timedelta(minutes=index) for index in range(5_001)]
    for offset in range(0, len(times), 1_000):
        batch = [build_reading(site, at, batteryV=53) for at in times[offset : offset + 1_000]]
        post_readings(integration_client, batch)


def test_503_one_night_and_success_the_next_deliver_every_record(
    admin, site, receiver, first_night, db_session
):
    first_asset = create_asset(admin, site)
    receiver.status_codes = [503]
    run_due_exports(db_session, first_night)
    second_asset = create_asset(admin, site)

    run_due_exports(db_session, first_night + timedelta(days=1))

    assert list_statuses(admin) == ["sent", "failed"]
    assert receiver.list_accepted_ids() == sorted([first_asset["id"], second_asset["id"]])


def test_failed_export_waits_for_the_next_night(admin, receiver, first_night, db_session):
    receiver.status_codes = [503]
    run_due_exports(db_session, first_night)

    run_due_exports(db_session, first_night + timedelta(hours=23))

    assert list_statuses(admin) == ["failed"]


def test_nothing_runs_before_two_in_the_organisations_zone(receiver, first_night, db_session):
    run_due_exports(db_session, first_night - timedelta(seconds=1))

    assert (first_night.astimezone(ZoneInfo("Africa/Lagos")).hour, receiver.requests) == (2, [])


def test_missed_nights_are_caught_up_with_one_export(admin, first_night, db_session):
    for minutes in (0, 1):
        run_due_exports(db_session, first_night + timedelta(days=3, hours=9, minutes=minutes))

    assert list_statuses(admin) == ["sent"]


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-03-27T12:00Z", "2027-03-28T01:00Z"),
        ("2027-03-28T01:00Z", "2027-03-29T00:00Z"),
        ("2027-10-31T00:30Z", "2027-11-01T01:00Z"),
    ],
)
def test_daylight_saving_neither_skips_nor_repeats_a_night(now, expected):
    next_run_time = compute_next_run_time(datetime.fromisoformat(now), ZoneInfo("Europe/Paris"))

    assert next_run_time == datetime.fromisoformat(expected)


def test_record_that_commits_during_a_run_is_in_the_next(
    organisation, admin, site, receiver, db_session
):
    context = WriteContext(session=db_session, org_id=organisation.id)
    asset = Asset(
        org_id=organisation.id,
        site_id=site["id"],
        category="active",
        type="Radio",
        created_at=get_hours_ago(1),
    )
    db_session.add(asset)
    db_session.flush()
    context.record_change("asset", asset.id, asset.site_id)
    receiver.request_hooks = [context.commit]
    admin.post("/erp/exports")

    admin.post("/erp/exports")

    assert [len(request.records) for request in receiver.requests] == [0, 1]


@pytest.mark.parametrize("run_job", [run_due_exports, run_all_exports])
def test_disabled_organisation_sends_nothing(
    admin, site, receiver, first_night, db_session, run_job
):
    create_asset(admin, site)
    turn_export_off(admin, receiver)

    run_job(db_session, first_night)

    assert (receiver.requests, list_statuses(admin)) == ([], [])


def test_run_now_is_refused_while_the_export_is_off(admin):
    assert admin.post("/erp/exports").json()["code"] == "erp_export_disabled"


def test_operator_command_does_not_wait_for_the_night(admin, receiver, db_session):
    run_all_exports(db_session, datetime.now(UTC))

    assert list_statuses(admin) == ["sent"]


def test_export_whose_process_exited_is_resumed(organisation, admin, site, receiver, db_session):
    asset = create_asset(admin, site)
    request_export(db_session, organisation.id, "manual", datetime.now(UTC))

    run_due_exports(db_session, datetime.now(UTC))

    assert (list_statuses(admin), receiver.list_accepted_ids()) == (["sent"], [asset["id"]])


def test_running_export_is_not_sent_by_a_second_process(admin, receiver, db_session):
    receiver.request_hooks = [lambda: run_due_exports(db_session, datetime.now(UTC))]

    admin.post("/erp/exports")

    assert (list_statuses(admin), len(receiver.requests)) == (["sent"], 1)


def test_part_is_signed_over_its_timestamp_and_body(admin, receiver):
    secret = admin.get("/erp/settings").json()["signingSecret"]

    admin.post("/erp/exports")

    [request] = receiver.requests
    message = request.headers["X-Mastline-Timestamp"].encode() + b"." + request.body
    digest = hmac.new(secret.encode(), message, "sha256").hexdigest()
    assert request.headers["X-Mastline-Signature"] == f"sha256={digest}"


def test_large_export_is_split_into_parts_with_their_own_keys(
    admin, site, integration_client, receiver, first_night, db_session
):
    post_5001_readings(integration_client, site)

    run_due_exports(db_session, first_night)

    assert [len(request.records) for request in receiver.requests] == [5_000, 1]
    assert len({request.headers["Idempotency-Key"] for request in receiver.requests}) == 2


def test_one_refused_part_fails_the_export(
    admin, site, integration_client, receiver, first_night, db_session
):
    post_5001_readings(integration_client, site)
    receiver.status_codes = [204, 500]

    run_due_exports(db_session, first_night)

    [export] = admin.get("/erp/exports").json()["exports"]
    assert (export["status"], export["sentPartCount"], export["partCount"]) == ("failed", 1, 2)


def test_history_gives_the_reason_of_a_failure(admin, receiver):
    receiver.status_codes = [503]

    export = admin.post("/erp/exports").json()

    assert export["failureReason"] == "The ERP answered 503 Service Unavailable."


def test_redirect_is_not_followed(admin, receiver):
    receiver.status_codes = [307]

    export = admin.post("/erp/exports").json()

    assert (export["status"], len(receiver.requests)) == ("failed", 1)


def test_unreachable_erp_fails_the_export(admin, receiver):
    admin.request(
        "PUT",
        "/erp/settings",
        {"erpExportEnabled": True, "url": receiver.url.replace("http:", "https:")},
    )

    export = admin.post("/erp/exports").json()

    assert export["failureReason"].startswith("The ERP could not be reached.")


def test_records_endpoint_returns_what_was_posted(admin, site, receiver):
    create_asset(admin, site)
    export = admin.post("/erp/exports").json()

    response = admin.get(f"/erp/exports/{export['id']}/records")

    assert response.content == receiver.requests[0].body


def test_content_is_deleted_after_thirty_days(admin, receiver, db_session):
    export = admin.post("/erp/exports").json()

    run_due_exports(db_session, datetime.now(UTC) + timedelta(days=31))

    assert admin.get(f"/erp/exports/{export['id']}/records").status_code == 404


def test_history_is_paged_newest_first(admin, receiver):
    for _ in range(31):
        admin.post("/erp/exports")
    before = admin.get("/erp/exports").json()["nextBefore"]

    page = admin.get("/erp/exports", params={"before": before}).json()

    assert ([export["number"] for export in page["exports"]], page["nextBefore"]) == ([1], None)
