"""For each mutation type, who may send it and a valid payload that sets every id field."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.guarantees import policies
from tests.guarantees.sending import Operation
from tests.support.assets import build_asset
from tests.support.device import SITE_POSITION, build_mutation
from tests.support.fuel import build_fill
from tests.support.tasks import VOLTAGE_ITEM, build_task, build_template
from tests.support.tickets import build_ticket


def build_sync_arguments(mutations):
    return {"json": {"deviceId": "test-device", "appVersion": "1.0.0", "mutations": mutations}}


def build_site_payload(records):
    return {
        "id": str(uuid4()),
        "code": uuid4().hex,
        "name": "Ikeja North",
        "regionId": records.region_id,
        "technicianId": records.technician.id,
        "tankCapacityL": 1000,
        "burnRateLph": 2.5,
        **SITE_POSITION,
    }


def build_ticket_payload(records):
    return build_ticket(
        records.site,
        description="No output",
        assetId=records.asset_id,
        alarmId=records.alarm_id,
        assigneeId=records.technician.id,
    )


def build_transition(records, status, **fields):
    ticket = records.tickets[status]
    return {"id": ticket["id"], "baseUpdateId": ticket["statusUpdateId"], "text": "Done", **fields}


def build_submission(records):
    return {
        "id": records.audit_task_id,
        "answers": {
            "voltage": {"value": 52, "comment": "Measured twice"},
            "panel": {"photoIds": [records.task_photo_id]},
        },
        "audit": {
            "fuelLevelPct": 40,
            "hourMeter": 1010,
            "assets": [{"assetId": records.asset_id, "result": "missing"}],
        },
        "successor": {"id": str(uuid4()), "dueOn": "2100-01-01"},
    }


PAYLOADS = {
    "user.update": (
        policies.PROFILE_OWNER,
        lambda records: {"id": records.technician.id, "name": "Musa", "pushToken": "token"},
    ),
    "notification.read": (policies.RECIPIENT, lambda records: {"id": records.notification_id}),
    "site.create": (policies.SITE_SUPERVISOR, build_site_payload),
    "site.update": (
        policies.SITE_SUPERVISOR,
        lambda records: {**build_site_payload(records), "id": records.site_id},
    ),
    "site.delete": (policies.SITE_SUPERVISOR, lambda records: {"id": records.empty_site_id}),
    "asset.create": (
        policies.SITE_USER,
        lambda records: build_asset(records.site, installedOn="2021-03-25"),
    ),
    "asset.update": (
        policies.SITE_USER_IF_SUPERVISOR,
        lambda records: {"id": records.asset_id, "siteId": records.site_id, "serial": "B-2"},
    ),
    "asset.delete": (policies.SITE_SUPERVISOR, lambda records: {"id": records.asset_id}),
    "ticket.create": ({**policies.SITE_USER, "colleague": 403}, build_ticket_payload),
    "ticket.update": (
        policies.SITE_USER_IF_SUPERVISOR,
        lambda records: {
            "id": records.tickets["open"]["id"],
            "title": "Renamed",
            "severity": "critical",
            "assetId": records.asset_id,
        },
    ),
    "ticket.delete": (policies.AUTHOR, lambda records: {"id": records.tickets["open"]["id"]}),
    "ticket.comment": (
        policies.SITE_USER,
        lambda records: {
            "id": records.tickets["in_progress"]["id"],
            "text": "On site",
            "photoIds": [records.ticket_photo_id],
        },
    ),
    "ticket.assign": (
        policies.SITE_USER_IF_SUPERVISOR,
        lambda records: build_transition(records, "open", assigneeId=records.technician.id),
    ),
    "ticket.start": (
        policies.ASSIGNEE_OR_SUPERVISOR,
        lambda records: build_transition(records, "assigned"),
    ),
    "ticket.resolve": (
        policies.ASSIGNEE_OR_SUPERVISOR,
        lambda records: build_transition(
            records, "in_progress", photoIds=[records.ticket_photo_id]
        ),
    ),
    "ticket.close": (
        policies.SITE_USER_IF_SUPERVISOR,
        lambda records: build_transition(records, "resolved"),
    ),
    "ticket.reopen": (
        policies.ASSIGNEE_OR_SUPERVISOR,
        lambda records: build_transition(records, "resolved"),
    ),
    "ticket.cancel": (
        policies.SITE_USER_IF_SUPERVISOR,
        lambda records: build_transition(records, "open"),
    ),
    "alarm.create": (
        policies.SITE_USER,
        lambda records: {
            "id": str(uuid4()),
            "siteId": records.site_id,
            "assetId": records.asset_id,
            "severity": "critical",
            "code": "MAINS_FAIL",
            "message": "Mains supply failed",
        },
    ),
    "alarm.acknowledge": (policies.SITE_USER, lambda records: {"id": records.alarm_id}),
    "alarm.clear": (policies.SITE_SUPERVISOR, lambda records: {"id": records.alarm_id}),
    "powerReading.create": (
        policies.SITE_USER,
        lambda records: {
            "id": str(uuid4()),
            "siteId": records.site_id,
            "assetId": records.asset_id,
            "gridKwh": 100,
            "dgRunHours": 1000,
            "batteryV": 52,
            "fuelLevelPct": 50,
        },
    ),
    "powerReading.approve": (policies.SITE_SUPERVISOR, lambda records: {"id": records.reading_id}),
    "powerReading.reject": (
        policies.SITE_SUPERVISOR,
        lambda records: {"id": records.reading_id, "reason": "Misread"},
    ),
    "fuelFill.create": (
        policies.SITE_USER,
        lambda records: build_fill(records.site, receiptPhotoId=records.receipt_photo_id),
    ),
    "fuelFill.approve": (policies.SITE_SUPERVISOR, lambda records: {"id": records.fill_id}),
    "fuelFill.reject": (
        policies.SITE_SUPERVISOR,
        lambda records: {"id": records.fill_id, "reason": "No receipt"},
    ),
    "checklistTemplate.create": (policies.ANY_SUPERVISOR, lambda _records: build_template()),
    "checklistTemplate.update": (
        policies.ORGANISATION_SUPERVISOR,
        lambda records: {"id": records.template_id, "name": "Renamed", "items": [VOLTAGE_ITEM]},
    ),
    "checklistTemplate.archive": (
        policies.ORGANISATION_SUPERVISOR,
        lambda records: {"id": records.template_id},
    ),
    "scheduledTask.create": (
        policies.SITE_SUPERVISOR,
        lambda records: build_task(records.site, {"id": records.template_id}, repeatDays=30),
    ),
    "scheduledTask.update": (
        policies.SITE_SUPERVISOR,
        lambda records: {
            "id": records.audit_task_id,
            "assigneeId": records.technician.id,
            "dueOn": (datetime.now(UTC) + timedelta(days=9)).date().isoformat(),
            "repeatDays": 90,
        },
    ),
    "scheduledTask.cancel": (
        policies.SITE_SUPERVISOR,
        lambda records: {"id": records.audit_task_id},
    ),
    "scheduledTask.start": (
        policies.ASSIGNEE_OR_SUPERVISOR,
        lambda records: {
            "id": records.audit_task_id,
            "templateVersionId": records.template_id,
            "templateVersion": 1,
        },
    ),
    "scheduledTask.submit": (policies.ASSIGNEE_OR_SUPERVISOR, build_submission),
}


def build_valid_mutation(mutation_type, records, **envelope):
    _, build_payload = PAYLOADS[mutation_type]
    return build_mutation(mutation_type, build_payload(records), **envelope)


def build_operation(mutation_type):
    policy, _ = PAYLOADS[mutation_type]
    return Operation(
        "POST /sync",
        policy,
        lambda records: build_sync_arguments([build_valid_mutation(mutation_type, records)]),
    )


MUTATIONS = {mutation_type: build_operation(mutation_type) for mutation_type in PAYLOADS}
