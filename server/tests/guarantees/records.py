"""One region's team and site, with a record of every kind that a request can name."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support.accounts import issue_reset_code, post_invitation
from tests.support.assets import create_asset
from tests.support.device import Device
from tests.support.fuel import create_fill
from tests.support.photos import upload_photo
from tests.support.tasks import VOLTAGE_ITEM, complete_task, create_task, create_template
from tests.support.tickets import create_ticket, create_ticket_with_status, get_ticket

TICKET_STATUSES = ("assigned", "in_progress", "resolved", "closed")
OPTIONAL_PHOTO_ITEM = {"id": "panel", "label": "Control panel", "kind": "photo"}


@dataclass(frozen=True, kw_only=True)
class RegionRecords:
    """`marker` is part of the name of each site, asset, alarm and ticket, to recognise a leak."""

    marker: str
    supervisor: Device
    technician: Device
    org_id: str
    region_id: str
    empty_region_id: str
    invited_user_id: str
    invitation_code: str
    reset_code: str
    api_key_id: str
    erp_url: str
    export_id: str
    site: dict
    empty_site_id: str
    asset_id: str
    alarm_id: str
    tickets: dict
    ticket_photo_id: str
    template_id: str
    audit_task_id: str
    task_photo_id: str
    done_task_id: str
    submission_id: str
    fill_id: str
    receipt_photo_id: str
    reading_id: str
    notification_id: str

    @property
    def site_id(self):
        return self.site["id"]


def create_region_records(organisation, marker, erp_url):
    admin = organisation.admin
    region_id = str(organisation.create_region(f"Region {uuid4().hex}"))
    supervisor = organisation.create_user("supervisor", region_ids=[region_id])
    technician = organisation.create_user("technician", region_ids=[region_id])
    site_fields = {"name": f"{marker} hill", "regionId": region_id, "technicianId": technician.id}
    site = organisation.create_site(**site_fields)
    invitation = post_invitation(supervisor).json()
    admin.request("PUT", "/erp/settings", {"erpExportEnabled": True, "url": erp_url})
    asset_id = create_asset(supervisor, site, type=f"{marker} rectifier")["id"]
    return RegionRecords(
        marker=marker,
        supervisor=supervisor,
        technician=technician,
        org_id=str(organisation.id),
        region_id=region_id,
        empty_region_id=str(organisation.create_region(f"Region {uuid4().hex}")),
        invited_user_id=invitation["userId"],
        invitation_code=invitation["code"],
        reset_code=issue_reset_code(supervisor, technician),
        api_key_id=admin.post("/api-keys", {"name": f"{marker} key"}).json()["id"],
        erp_url=erp_url,
        site=site,
        empty_site_id=organisation.create_site(**site_fields)["id"],
        asset_id=asset_id,
        alarm_id=create_alarms(supervisor, site, asset_id, marker),
        **create_tickets(supervisor, site, asset_id, marker),
        **create_tasks(supervisor, technician, site),
        **create_fuel_records(technician, site),
        notification_id=technician.list_records("notification")[0]["id"],
        export_id=admin.post("/erp/exports").json()["id"],
    )


def create_photo(device, owner_type, owner_id, photo_id=None):
    photo_id = photo_id or str(uuid4())
    upload_photo(device, owner_type, owner_id, id=photo_id).raise_for_status()
    return photo_id


def create_alarms(supervisor, site, asset_id, marker):
    """Create a cleared and an open alarm, and return the open one's id."""
    alarm = {"siteId": site["id"], "assetId": asset_id, "severity": "minor", "message": marker}
    cleared_alarm_id, open_alarm_id = str(uuid4()), str(uuid4())
    supervisor.apply("alarm.create", {**alarm, "id": cleared_alarm_id, "code": "DOOR_OPEN"})
    supervisor.apply("alarm.clear", {"id": cleared_alarm_id})
    supervisor.apply("alarm.create", {**alarm, "id": open_alarm_id, "code": "HIGH_TEMPERATURE"})
    return open_alarm_id


def create_tickets(supervisor, site, asset_id, marker):
    fields = {"title": f"{marker} fault", "assetId": asset_id}
    tickets = {"open": create_ticket(supervisor, site, **fields)}
    for status in TICKET_STATUSES:
        tickets[status] = create_ticket_with_status(supervisor, site, status, **fields)
    return {
        "tickets": {status: get_ticket(supervisor, ticket) for status, ticket in tickets.items()},
        "ticket_photo_id": create_photo(supervisor, "ticket", tickets["in_progress"]["id"]),
    }


def create_tasks(supervisor, technician, site):
    template = create_template(supervisor, items=[VOLTAGE_ITEM, OPTIONAL_PHOTO_ITEM])
    audit_task = create_task(supervisor, site, template, type="audit", repeatDays=30)
    done_task = create_task(supervisor, site, template)
    return {
        "template_id": template["id"],
        "audit_task_id": audit_task["id"],
        "task_photo_id": create_photo(technician, "task", audit_task["id"]),
        "done_task_id": done_task["id"],
        "submission_id": complete_task(technician, done_task),
    }


def create_fuel_records(technician, site):
    fill = create_fill(technician, site)
    reading_id = str(uuid4())
    technician.apply(
        "powerReading.create", {"id": reading_id, "siteId": site["id"], "fuelLevelPct": 140}
    )
    return {
        "fill_id": fill["id"],
        "receipt_photo_id": create_photo(technician, "fuel", fill["id"], fill["receiptPhotoId"]),
        "reading_id": reading_id,
    }
