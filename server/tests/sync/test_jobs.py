from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from mastline.core.database import open_session
from mastline.models.tickets import Ticket
from mastline.sites.lookup import lock_sites
from mastline.sync.jobs import age_out_records, revoke_lapsed_access
from tests.support.locks import wait_until_transaction_blocks
from tests.support.notifications import send_notification
from tests.support.tickets import advance_ticket, create_ticket


def run_job(run, elapsed_days=31):
    with open_session() as session:
        run(session, datetime.now(UTC) + timedelta(days=elapsed_days))


def create_closed_ticket(admin, technician, site):
    ticket = create_ticket(admin, site, severity="minor", assigneeId=technician.id)
    advance_ticket(admin, ticket, "closed")
    return ticket


def list_ticket_ids(device):
    return [record["id"] for record in device.list_records("ticket")]


@pytest.fixture
def visited_site(organisation):
    """A site that is not the technician's own."""
    return organisation.create_site()


def test_old_closed_ticket_leaves_replicas_with_its_timeline(admin, technician, site):
    create_closed_ticket(admin, technician, site)
    admin.pull()

    run_job(age_out_records)

    assert (list_ticket_ids(admin), admin.list_records("ticketUpdate")) == ([], [])


def test_recently_closed_ticket_stays(admin, technician, site):
    ticket = create_closed_ticket(admin, technician, site)

    run_job(age_out_records, elapsed_days=29)

    assert list_ticket_ids(admin) == [ticket["id"]]


def test_old_open_ticket_stays(admin, site):
    ticket = create_ticket(admin, site)

    run_job(age_out_records)

    assert list_ticket_ids(admin) == [ticket["id"]]


def test_second_run_records_nothing(admin, technician, site):
    create_closed_ticket(admin, technician, site)
    run_job(age_out_records)
    admin.pull()

    run_job(age_out_records)

    assert admin.pull() == []


def test_batches_cover_every_record_of_every_organisation(admin, other_organisation, monkeypatch):
    monkeypatch.setattr("mastline.sync.jobs.RECORD_BATCH_SIZE", 2)
    devices = [admin, other_organisation.admin]
    for device in devices * 3:
        send_notification(device)
        device.pull()

    run_job(age_out_records)

    assert [device.list_records("notification") for device in devices] == [[], []]


def test_ticket_reopened_during_the_run_stays(admin, technician, site, db_session):
    ticket = create_closed_ticket(admin, technician, site)
    lock_sites(db_session, [UUID(site["id"])])
    db_session.get_one(Ticket, UUID(ticket["id"])).closed_at = None

    with ThreadPoolExecutor(1) as executor:
        job = executor.submit(run_job, age_out_records)
        wait_until_transaction_blocks()
        db_session.commit()
    job.result()

    assert list_ticket_ids(admin) == [ticket["id"]]


@pytest.mark.parametrize(("elapsed_days", "expected_site_count"), [(29, 1), (31, 0)])
def test_access_lapses_thirty_days_after_the_last_work(
    admin, technician, visited_site, elapsed_days, expected_site_count
):
    create_closed_ticket(admin, technician, visited_site)

    run_job(revoke_lapsed_access, elapsed_days)

    assert len(technician.list_records("site")) == expected_site_count


def test_access_stays_with_open_work(admin, technician, visited_site):
    create_closed_ticket(admin, technician, visited_site)
    create_ticket(admin, visited_site, assigneeId=technician.id)

    run_job(revoke_lapsed_access)

    assert len(technician.list_records("site")) == 1
