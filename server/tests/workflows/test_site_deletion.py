import pytest

from tests.support.alarms import build_alarm, list_open_alarms, post_alarm, post_alarms
from tests.support.assets import create_asset
from tests.support.tasks import create_task
from tests.support.tickets import build_ticket, create_ticket_with_status, get_ticket


def delete_site(device, site):
    return device.send("site.delete", {"id": site["id"]})


@pytest.mark.parametrize("status", ["assigned", "in_progress", "resolved"])
def test_site_with_an_open_ticket_cannot_be_deleted(admin, site, status):
    create_ticket_with_status(admin, site, status)

    assert delete_site(admin, site)["error"]["message"] == (
        "This site has 1 open ticket. Close it before deleting the site."
    )


@pytest.mark.parametrize("status", ["closed", "cancelled"])
def test_deletion_removes_the_site_and_keeps_its_history(admin, site, status):
    ticket = create_ticket_with_status(admin, site, status)

    delete_site(admin, site)

    assert (admin.list_records("site"), get_ticket(admin, ticket)["status"]) == ([], status)


def test_deletion_clears_alarms(integration_client, admin, site):
    post_alarm(integration_client, severity="minor")

    delete_site(admin, site)

    assert list_open_alarms(admin) == []


def test_deletion_cancels_tasks(admin, site):
    task = create_task(admin, site)

    delete_site(admin, site)

    assert admin.get_record("scheduledTask", task["id"])["status"] == "cancelled"


def test_deletion_removes_assets(admin, site):
    create_asset(admin, site)

    delete_site(admin, site)

    assert admin.list_records("asset") == []


def test_deletion_frees_the_code(organisation, admin, site):
    delete_site(admin, site)

    assert admin.send("site.create", organisation.build_site(code="TWR-0142"))["statusCode"] == 200


def test_deleted_site_accepts_no_alarm_or_ticket(integration_client, admin, site):
    delete_site(admin, site)

    assert post_alarms(integration_client, [build_alarm()]) == [404]
    assert admin.send("ticket.create", build_ticket(site))["error"]["code"] == "site_archived"


def test_technician_cannot_delete_a_site(technician, site):
    assert delete_site(technician, site)["statusCode"] == 403


def test_other_organisation_cannot_delete_a_site(other_organisation, site):
    assert delete_site(other_organisation.admin, site)["statusCode"] == 404
