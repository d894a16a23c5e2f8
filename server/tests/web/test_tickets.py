import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.tickets import create_ticket, create_ticket_with_status


def list_titles(response):
    return re.findall(r"<strong>(.*?)</strong>", response.text)


def raise_ticket(browser, site, **fields):
    defaults = {"id": str(uuid4()), "title": "Door open", "severity": "major", "assetId": ""}
    return browser.submit(f"/tickets/new?siteId={site['id']}", **{**defaults, **fields})


def test_raised_ticket_reaches_its_assignee_with_source_web(console, technician, site):
    response = raise_ticket(console, site, assigneeId=technician.id)

    [ticket] = technician.list_records("ticket")
    assert (ticket["source"], ticket["status"]) == ("web", "assigned")
    assert "Ticket #1 raised: Door open" in response.text


def test_form_submitted_twice_raises_one_ticket(console, admin, site):
    ticket_id = str(uuid4())
    raise_ticket(console, site, id=ticket_id)

    response = raise_ticket(console, site, id=ticket_id)

    assert (response.status_code, len(admin.list_records("ticket"))) == (200, 1)


def test_invalid_form_keeps_its_text(console, site):
    response = raise_ticket(console, site, title=" ", description="Hinge is broken")

    assert response.status_code == 422
    assert "This is required" in response.text
    assert "Hinge is broken" in response.text


def test_refused_assignee_is_explained_on_the_form(console, site, other_organisation):
    outsider = other_organisation.create_user("technician")

    response = raise_ticket(console, site, assigneeId=outsider.id)

    assert "Choose a technician from your team" in response.text
    assert 'value="Door open"' in response.text


def test_ticket_cannot_be_raised_outside_the_scope(console, organisation):
    distant_site = organisation.create_site(regionId=organisation.create_region())

    assert raise_ticket(console, distant_site).status_code == 404


def test_site_search_lists_only_sites_in_scope(console, organisation, site):
    organisation.create_site(code="TWR-0143", regionId=organisation.create_region())

    assert list_titles(console.get("/tickets/new", search="twr-01")) == ["TWR-0142"]


def test_list_has_only_tickets_in_scope(console, organisation, admin, site):
    create_ticket(admin, site, title="Near")
    create_ticket(admin, organisation.create_site(regionId=organisation.create_region()))

    assert list_titles(console.get("/tickets")) == ["Near"]


def test_markup_in_a_title_stays_text(console, admin, site):
    create_ticket(admin, site, title="<b>Door</b>")

    assert list_titles(console.get("/tickets")) == ["&lt;b&gt;Door&lt;/b&gt;"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, ["Late", "Tank 5% full"]),
        ({"tab": "mine"}, ["Tank 5% full"]),
        ({"severity": "critical", "status": ""}, ["Late"]),
        ({"status": "overdue"}, ["Late"]),
        ({"search": "%"}, ["Tank 5% full"]),
        ({"search": "#2"}, ["Late"]),
        ({"search": "nothing"}, []),
    ],
)
def test_filters_narrow_the_list(console, admin, supervisor, site, query, expected_titles):
    create_ticket(supervisor, site, title="Tank 5% full", severity="minor")
    late_ticket = {"id": uuid4(), "siteId": site["id"], "title": "Late", "severity": "critical"}
    admin.apply("ticket.create", late_ticket, occurredAt=datetime.now(UTC) - timedelta(hours=5))

    assert list_titles(console.get("/tickets", **query)) == expected_titles


def test_closed_tab_lists_closed_and_cancelled_tickets(console, admin, site):
    for status in ("resolved", "closed", "cancelled"):
        create_ticket_with_status(admin, site, status)

    assert len(list_titles(console.get("/tickets", tab="closed"))) == 2


@pytest.mark.parametrize("page", [2, 99])
def test_last_page_holds_the_remaining_tickets(console, admin, site, page):
    for index in range(26):
        create_ticket(admin, site, title=f"Ticket {index}")

    assert list_titles(console.get("/tickets", page=page)) == ["Ticket 25"]
