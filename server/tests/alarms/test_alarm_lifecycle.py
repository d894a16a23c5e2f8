from datetime import UTC, datetime, timedelta
from itertools import permutations
from uuid import UUID

import pytest

from mastline.alarms.ingestion import ingest_alarm_events
from mastline.alarms.rules import AlarmEvent
from mastline.changes.context import WriteContext
from mastline.sites.lookup import lock_sites
from mastline.sync.jobs import age_out_records
from tests.support.alarms import build_alarm, list_open_alarms, post_alarm, post_alarms
from tests.support.assets import create_asset
from tests.support.tickets import get_past_time, list_notification_titles

pytestmark = pytest.mark.usefixtures("site")

EIGHT, NINE, TEN, ELEVEN = (f"2026-03-01T{hour:02}:00:00Z" for hour in range(8, 12))


def test_repeat_counts_on_one_alarm_and_gives_health_75(integration_client, admin, site):
    post_alarm(integration_client)

    post_alarm(integration_client)

    assert [alarm["occurrenceCount"] for alarm in admin.list_records("alarm")] == [2]
    assert admin.get_record("site", site["id"])["healthScore"] == 75


def test_one_critical_and_one_minor_alarm_give_health_72(integration_client, admin, site):
    post_alarms(integration_client, [build_alarm(), build_alarm(code="DOOR", severity="minor")])

    assert admin.get_record("site", site["id"])["healthScore"] == 72


def test_clear_restores_health(integration_client, admin, site):
    post_alarm(integration_client)

    post_alarm(integration_client, clearedAt=datetime.now(UTC))

    assert admin.get_record("site", site["id"])["healthScore"] == 100


@pytest.mark.parametrize(
    ("severity", "is_acknowledged"), [("minor", True), ("major", True), ("critical", False)]
)
def test_repeat_keeps_the_acknowledgement_unless_the_severity_rose(
    integration_client, admin, severity, is_acknowledged
):
    post_alarm(integration_client, severity="major")
    admin.apply("alarm.acknowledge", {"id": list_open_alarms(admin)[0]["id"]})

    post_alarm(integration_client, severity=severity)

    [alarm] = list_open_alarms(admin)
    assert (alarm["severity"], alarm["acknowledgedBy"] is not None) == (severity, is_acknowledged)


def test_older_repeat_does_not_replace_the_severity(integration_client, admin):
    post_alarm(integration_client, raisedAt=TEN)

    post_alarm(integration_client, raisedAt=NINE, severity="minor")

    assert list_open_alarms(admin)[0]["severity"] == "critical"


@pytest.mark.parametrize(
    "events", list(permutations([{"raisedAt": EIGHT}, {"clearedAt": NINE}, {"raisedAt": TEN}]))
)
def test_newest_raise_stays_open_in_any_arrival_order(integration_client, admin, events):
    for event in events:
        post_alarm(integration_client, **event)

    assert [alarm["lastRaisedAt"] for alarm in list_open_alarms(admin)] == [TEN]


@pytest.mark.parametrize(
    "events", list(permutations([{"clearedAt": NINE}, {"raisedAt": TEN}, {"clearedAt": ELEVEN}]))
)
def test_raise_older_than_the_latest_clear_stays_cleared_in_any_arrival_order(
    integration_client, admin, events
):
    for event in events:
        post_alarm(integration_client, **event)

    assert list_open_alarms(admin) == []


def test_replayed_clear_stores_one_alarm(integration_client, admin):
    post_alarm(integration_client, raisedAt=EIGHT, clearedAt=NINE)

    post_alarm(integration_client, raisedAt=EIGHT, clearedAt=NINE)

    assert [alarm["clearedAt"] for alarm in admin.list_records("alarm")] == [NINE]


def test_one_batch_clears_and_raises_the_same_alarm_repeatedly(integration_client, admin):
    post_alarm(integration_client, raisedAt=EIGHT)
    events = [{"clearedAt": NINE}, {"raisedAt": TEN}, {"clearedAt": ELEVEN}, {}]

    post_alarms(integration_client, [build_alarm(**event) for event in events])

    assert {alarm["clearedAt"] for alarm in admin.list_records("alarm")} == {NINE, ELEVEN, None}


def test_clear_from_a_slightly_slow_clock_ends_an_untimed_raise(integration_client, admin):
    post_alarm(integration_client)

    post_alarm(integration_client, clearedAt=get_past_time(seconds=5))

    assert list_open_alarms(admin) == []


def test_clear_dated_in_the_future_does_not_block_the_next_raise(integration_client, admin):
    post_alarm(integration_client, clearedAt=datetime.now(UTC) + timedelta(days=365))

    post_alarm(integration_client, raisedAt=datetime.now(UTC))

    assert len(list_open_alarms(admin)) == 1


def test_each_asset_has_its_own_alarm(integration_client, admin, site):
    assets = [create_asset(admin, site, serial=serial) for serial in ("R-1", "R-2")]

    post_alarms(
        integration_client, [build_alarm(assetSerial=serial) for serial in ("r-1", "R-2", "R-9")]
    )

    asset_ids = {alarm["assetId"] for alarm in list_open_alarms(admin)}
    assert asset_ids == {assets[0]["id"], assets[1]["id"], None}


def test_last_data_time_follows_event_time_and_never_moves_back(integration_client, admin, site):
    post_alarm(integration_client, raisedAt=TEN)

    post_alarm(integration_client, code="DOOR", raisedAt=NINE)

    assert admin.get_record("site", site["id"])["lastDataAt"] == TEN


def test_derived_alarm_leaves_the_last_data_time(organisation, admin, site, db_session):
    context = WriteContext(session=db_session, org_id=organisation.id)
    [locked_site] = lock_sites(db_session, [UUID(site["id"])]).values()
    event = AlarmEvent(site=locked_site, code="FUEL_LOSS", severity="major")

    ingest_alarm_events(context, [event], is_site_data=False)
    context.commit()

    record = admin.get_record("site", site["id"])
    assert (record["lastDataAt"], record["healthScore"]) == (None, 90)


def test_flapping_critical_alarm_notifies_each_site_user_once(
    integration_client, admin, technician
):
    post_alarm(integration_client, raisedAt=EIGHT)
    post_alarm(integration_client, clearedAt=NINE)

    post_alarm(integration_client, raisedAt=TEN)

    assert [list_notification_titles(user, "critical_alarm") for user in (admin, technician)] == [
        ["Critical alarm at TWR-0142"]
    ] * 2


@pytest.mark.parametrize(("severity", "expected_count"), [("major", 0), ("critical", 1)])
def test_rise_notifies_only_when_it_reaches_critical(
    integration_client, admin, severity, expected_count
):
    post_alarm(integration_client, severity="minor")

    post_alarm(integration_client, severity=severity)

    assert len(list_notification_titles(admin, "critical_alarm")) == expected_count


def test_old_cleared_alarm_ages_out_unless_it_has_an_open_ticket(
    integration_client, admin, db_session
):
    post_alarm(integration_client, code="OLD", clearedAt=get_past_time(days=3))
    post_alarm(integration_client, code="RECENT", clearedAt=get_past_time(days=1))
    post_alarm(integration_client, code="TICKETED", raisedAt=EIGHT)
    post_alarm(integration_client, code="TICKETED", clearedAt=NINE)

    age_out_records(db_session, datetime.now(UTC))

    assert {alarm["code"] for alarm in admin.list_records("alarm")} == {"RECENT", "TICKETED"}


def test_history_lists_cleared_alarms_newest_first(integration_client, technician, site):
    post_alarm(integration_client, code="FIRST", clearedAt=EIGHT)
    post_alarm(integration_client, code="SECOND", clearedAt=NINE)
    post_alarm(integration_client, code="OPEN")

    page = technician.get("/alarms/history", params={"siteId": site["id"]}).json()

    assert [alarm["code"] for alarm in page["alarms"]] == ["SECOND", "FIRST"]
