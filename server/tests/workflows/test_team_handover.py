from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from mastline.accounts.lookup import get_assignable_technician
from mastline.changes.context import WriteContext
from mastline.sites.lookup import lock_sites
from tests.support.accounts import deactivate_member, patch_member
from tests.support.locks import wait_until_transaction_blocks
from tests.support.tasks import create_task, list_notifications
from tests.support.tickets import create_ticket


@pytest.fixture
def ticket(admin, technician, site):
    return create_ticket(admin, site, assigneeId=technician.id)


def list_summaries(device):
    return [record["body"] for record in list_notifications(device, "work_returned")]


def test_deactivation_takes_the_technician_from_their_sites(admin, technician, site):
    admin.pull()

    deactivate_member(admin, technician)

    assert admin.get_record("site", site["id"])["technicianId"] is None


def test_deactivation_unassigns_open_tickets(admin, technician, ticket):
    deactivate_member(admin, technician)

    record = admin.get_record("ticket", ticket["id"])
    assert (record["status"], record["assigneeId"]) == ("open", None)


def test_deactivation_unassigns_open_tasks(admin, technician, site):
    task = create_task(admin, site)

    deactivate_member(admin, technician)

    assert admin.get_record("scheduledTask", task["id"])["assigneeId"] is None


def test_promotion_unassigns_open_tickets(admin, technician, ticket):
    patch_member(admin, technician, role="supervisor")

    assert admin.get_record("ticket", ticket["id"])["assigneeId"] is None


def test_other_supervisors_get_one_summary(admin, supervisor, technician, site, ticket):
    create_task(admin, site)
    create_task(admin, site)

    deactivate_member(admin, technician)

    assert list_summaries(supervisor) == ["Now unassigned: 1 site, 1 ticket, 2 tasks"]
    assert list_summaries(admin) == []


def test_summary_counts_only_the_supervisors_regions(
    organisation, admin, supervisor, technician, site
):
    organisation.create_site(regionId=organisation.create_region(), technicianId=technician.id)

    deactivate_member(admin, technician)

    assert list_summaries(supervisor) == ["Now unassigned: 1 site"]


def test_technician_without_work_causes_no_notification(admin, supervisor, technician):
    deactivate_member(admin, technician)

    assert list_summaries(supervisor) == []


def test_reactivated_technician_starts_without_sites(organisation, admin, technician, ticket):
    deactivate_member(admin, technician)

    admin.post(f"/users/{technician.id}/reactivate")

    assert organisation.sign_in(technician.user).list_records("site") == []


def test_site_assigned_during_the_deactivation_is_returned_too(
    organisation, admin, technician, db_session
):
    site_id = UUID(organisation.create_site()["id"])
    assignment = WriteContext(session=db_session, org_id=organisation.id)
    site = lock_sites(db_session, [site_id])[site_id]
    site.technician_id = get_assignable_technician(assignment, technician.user.id).id
    assignment.invalidate_site_access(site_id)

    with ThreadPoolExecutor(1) as executor:
        deactivation = executor.submit(deactivate_member, admin, technician)
        wait_until_transaction_blocks()
        assignment.commit()

    assert deactivation.result().status_code == 200
    assert admin.get_record("site", site_id)["technicianId"] is None
