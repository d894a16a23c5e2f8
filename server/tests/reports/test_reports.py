import csv
import io
from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from mastline.core.months import list_months
from mastline.models.tickets import Ticket
from mastline.reports.tickets import compare_with_due_time
from tests.support.fuel import create_fill
from tests.support.tasks import complete_task, create_task
from tests.web.browser import Browser

NOW = datetime(2027, 3, 15, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_date():
    with time_machine.travel(NOW):
        yield


@pytest.fixture
def download_report(http_client, supervisor):
    browser = Browser(http_client)
    browser.sign_in(supervisor)

    def download(name, month="2027-03"):
        response = browser.get(f"/reports/{name}.csv", month=month)
        assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
        return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))

    return download


def raise_critical_ticket(device, site, title, at):
    ticket = {"id": uuid4(), "siteId": site["id"], "title": title, "severity": "critical"}
    device.apply("ticket.create", ticket, occurredAt=at)


def test_fuel_report_separates_recorded_from_approved_litres(
    admin, technician, site, download_report
):
    admin.apply("fuelFill.approve", {"id": create_fill(technician, site)["id"]})
    create_fill(technician, site, litres=200)

    [row] = download_report("fuel")

    assert (row["Fills"], row["Recorded (L)"], row["Approved (L)"]) == ("2", "500.0", "300.0")


def test_fuel_report_leaves_the_loss_blank_without_sensor_data(site, download_report):
    [row] = download_report("fuel")

    assert row["Unexplained loss (L)"] == ""


def test_ticket_belongs_to_the_month_of_its_local_due_time(admin, site, download_report):
    raise_critical_ticket(admin, site, "February", "2027-02-28T18:59:00Z")
    raise_critical_ticket(admin, site, "=March", "2027-02-28T19:00:00Z")

    rows = download_report("tickets")

    assert [(row["Title"], row["Due"]) for row in rows] == [("'=March", "2027-03-01 00:00")]


@pytest.mark.parametrize(
    ("status", "due_hours", "resolved_hours", "expected"),
    [
        ("closed", -1, -3, ("On time", -2.0)),
        ("resolved", -3, -1, ("Late", 2.0)),
        ("open", -3, None, ("Overdue", 3.0)),
        ("open", 3, None, ("Not yet due", None)),
        ("cancelled", -3, None, ("Cancelled", None)),
    ],
)
def test_ticket_is_compared_with_its_due_time(status, due_hours, resolved_hours, expected):
    ticket = Ticket(
        status=status,
        due_at=NOW + timedelta(hours=due_hours),
        resolved_at=resolved_hours and NOW + timedelta(hours=resolved_hours),
    )

    assert compare_with_due_time(ticket, NOW) == expected


def test_maintenance_report_counts_on_time_and_missed_tasks(
    admin, technician, site, download_report
):
    complete_task(technician, create_task(admin, site, dueOn="2027-03-20"))
    create_task(admin, site, dueOn="2027-03-01")

    [row] = download_report("maintenance")

    assert (row["Due"], row["Missed"], row["On time (%)"]) == ("2", "1", "50.0")


def test_upcoming_task_does_not_lower_compliance(admin, technician, site, download_report):
    complete_task(technician, create_task(admin, site, dueOn="2027-03-20"))
    create_task(admin, site, dueOn="2027-03-25")

    [row] = download_report("maintenance")

    assert (row["Upcoming"], row["On time (%)"]) == ("1", "100.0")


def test_months_before_the_organisation_was_created_are_offered(http_client, supervisor):
    browser = Browser(http_client)
    browser.sign_in(supervisor)

    assert "December 2026" in browser.get("/reports").text


@pytest.mark.parametrize("name", ["fuel", "tickets", "maintenance"])
def test_report_leaves_out_sites_beyond_the_scope(organisation, admin, download_report, name):
    distant_site = organisation.create_site(regionId=organisation.create_region())
    create_fill(admin, distant_site)
    create_task(admin, distant_site)
    raise_critical_ticket(admin, distant_site, "Distant", NOW)

    assert download_report(name) == []


def test_months_span_the_turn_of_the_year():
    assert list_months(date(2026, 12, 31), date(2027, 1, 1)) == [
        date(2026, 12, 1),
        date(2027, 1, 1),
    ]
