"""Two organisations with every kind of caller, built once and restored for each test."""

from dataclasses import dataclass

from tests.guarantees.records import RegionRecords, create_region_records
from tests.guarantees.snapshots import restore_snapshot, take_snapshot
from tests.support.accounts import deactivate_member
from tests.support.device import BearerClient
from tests.support.organisation import OrganisationFactory
from tests.support.tickets import create_ticket


@dataclass(frozen=True, kw_only=True)
class Installation:
    """Requests name the `target` records. `outside` is another region of their organisation, and
    `foreign` is a region of another organisation.
    """

    target: RegionRecords
    outside: RegionRecords
    foreign: RegionRecords
    callers: dict
    snapshot: dict

    def restore(self):
        restore_snapshot(self.snapshot)


def create_installation(http_client, erp_url):
    organisation = OrganisationFactory(http_client)
    foreign_organisation = OrganisationFactory(http_client)
    target = create_region_records(organisation, "Targetmarker", erp_url)
    outside = create_region_records(organisation, "Outsidemarker", erp_url)
    foreign = create_region_records(foreign_organisation, "Foreignmarker", erp_url)

    colleague = organisation.create_user("technician", region_ids=[target.region_id])
    create_ticket(target.supervisor, target.site, assigneeId=colleague.id)
    deactivated_user = organisation.create_user("supervisor", region_ids=[target.region_id])
    deactivate_member(organisation.admin, deactivated_user).raise_for_status()

    callers = {
        "anonymous": BearerClient(http_client, None),
        "api_key": organisation.create_integration_client(),
        "foreign_api_key": foreign_organisation.create_integration_client(),
        "deactivated_user": deactivated_user,
        "technician": target.technician,
        # Sees the target site through another ticket, and holds none of the target's work.
        "colleague": colleague,
        # Belongs to the target's region, which alone gives a technician no site.
        "outside_technician": organisation.create_user("technician", region_ids=[target.region_id]),
        "supervisor": target.supervisor,
        "outside_supervisor": outside.supervisor,
        "admin": organisation.admin,
        "foreign_admin": foreign_organisation.admin,
    }
    return Installation(
        target=target, outside=outside, foreign=foreign, callers=callers, snapshot=take_snapshot()
    )
