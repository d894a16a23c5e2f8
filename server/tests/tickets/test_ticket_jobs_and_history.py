from datetime import UTC, datetime

import pytest

from mastline.sync.jobs import age_out_records
from mastline.tickets.jobs import notify_of_overdue_tickets
from tests.support.assets import create_asset
from tests.support.photos import upload_photo
from tests.support.tickets import (
    apply_transition,
    create_ticket_with_status,
    get_past_time,
    list_notification_titles,
    list_updates,
)


def count_ticket_records(device):
    return [len(device.list_records(entity)) for entity in ("ticket", "ticketUpdate", "photo")]


def test_overdue_ticket_is_reported_once(admin, site, db_session):
    create_ticket_with_status(admin, site, "in_progress", at=get_past_time(hours=25))
    notify_of_overdue_tickets(db_session, datetime.now(UTC))

    notify_of_overdue_tickets(db_session, datetime.now(UTC))

    assert list_notification_titles(admin, "ticket_overdue") == ["Ticket #1 is overdue"]


@pytest.mark.parametrize(
    ("status", "age_hours"), [("assigned", 23), ("resolved", 25), ("cancelled", 25)]
)
def test_ticket_is_not_overdue(admin, site, db_session, status, age_hours):
    create_ticket_with_status(admin, site, status, at=get_past_time(hours=age_hours))

    notify_of_overdue_tickets(db_session, datetime.now(UTC))

    assert list_notification_titles(admin, "ticket_overdue") == []


@pytest.mark.parametrize(
    ("status", "age_days", "expected_counts"),
    [("closed", 31, [0, 0, 0]), ("closed", 29, [1, 4, 1]), ("resolved", 31, [1, 3, 1])],
)
def test_ticket_ages_out_30_days_after_closing(
    admin, site, db_session, status, age_days, expected_counts
):
    ticket = create_ticket_with_status(admin, site, status, at=get_past_time(days=age_days))
    upload_photo(admin, "ticket", ticket["id"])

    age_out_records(db_session, datetime.now(UTC))

    assert count_ticket_records(admin) == expected_counts


def test_aged_out_ticket_returns_with_its_history_when_late_work_wins(admin, site, db_session):
    ticket = create_ticket_with_status(admin, site, "closed", at=get_past_time(days=31))
    upload_photo(admin, "ticket", ticket["id"])
    resolve_id = list_updates(admin, ticket)[2]["id"]
    age_out_records(db_session, datetime.now(UTC))

    apply_transition(admin, ticket, "reopen", base=resolve_id)

    assert count_ticket_records(admin) == [1, 5, 1]


def test_history_pages_through_tickets_that_closed_at_the_same_time(admin, site):
    at = get_past_time(days=40)
    tickets = [create_ticket_with_status(admin, site, "cancelled", at=at) for _ in range(3)]
    query = {"siteId": site["id"], "limit": 2}
    first_page = admin.get("/tickets/history", params=query).json()
    last_ticket = first_page["tickets"][-1]

    second_page = admin.get(
        "/tickets/history",
        params={**query, "before": last_ticket["closedAt"], "beforeId": last_ticket["id"]},
    ).json()

    listed_ids = [row["id"] for row in first_page["tickets"] + second_page["tickets"]]
    assert sorted(listed_ids) == sorted(ticket["id"] for ticket in tickets)
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_asset_history_has_its_finished_tickets_with_updates_and_photos(admin, site):
    asset = create_asset(admin, site)
    ticket = create_ticket_with_status(admin, site, "closed", assetId=asset["id"])
    upload_photo(admin, "ticket", ticket["id"])
    create_ticket_with_status(admin, site, "resolved", assetId=asset["id"])
    create_ticket_with_status(admin, site, "closed")

    page = admin.get("/tickets/history", params={"assetId": asset["id"]}).json()

    assert [len(page[key]) for key in ("tickets", "updates", "photos")] == [1, 4, 1]


def test_history_is_limited_to_the_caller_scope(admin, other_organisation, site):
    asset = create_asset(admin, site)
    create_ticket_with_status(admin, site, "closed", assetId=asset["id"])
    outsider = other_organisation.admin

    assert outsider.get("/tickets/history", params={"siteId": site["id"]}).status_code == 404
    assert outsider.get("/tickets/history", params={"assetId": asset["id"]}).json()["tickets"] == []


def test_history_needs_a_site_or_an_asset(admin):
    assert admin.get("/tickets/history").status_code == 422
