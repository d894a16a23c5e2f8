"""Factories for checklist templates and tasks."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

VOLTAGE_ITEM = {
    "id": "voltage",
    "label": "Battery bank voltage",
    "kind": "number",
    "required": True,
    "min": 40,
    "max": 60,
}
PHOTO_ITEM = {"id": "panel", "label": "Control panel", "kind": "photo", "required": True}
VALID_ANSWERS = {"voltage": {"value": 52}}


def build_template(**fields):
    return {"id": str(uuid4()), "name": "Generator service", "items": [VOLTAGE_ITEM], **fields}


def create_template(device, **fields):
    """Return the template's create payload."""
    template = build_template(**fields)
    device.apply("checklistTemplate.create", template)
    return template


def build_task(site, template, **fields):
    return {
        "id": str(uuid4()),
        "siteId": site["id"],
        "type": "pm",
        "templateId": template["id"],
        "assigneeId": site.get("technicianId"),
        "dueOn": (datetime.now(UTC) + timedelta(days=7)).date().isoformat(),
        **fields,
    }


def create_task(device, site, template=None, **fields):
    """Return the create payload of a task, by default for the site's technician."""
    task = build_task(site, template or create_template(device), **fields)
    device.apply("scheduledTask.create", task)
    return task


def submit_task(device, task, answers=None, audit=None, **envelope):
    """Return the mutation's result."""
    payload = {
        "id": task["id"],
        "answers": VALID_ANSWERS if answers is None else answers,
        "audit": audit,
    }
    return device.send("scheduledTask.submit", payload, **envelope)


def complete_task(device, task, answers=None, audit=None, **envelope):
    """Start and submit a task, and return the submission's id."""
    device.apply("scheduledTask.start", {"id": task["id"]}, **envelope)
    result = submit_task(device, task, answers, audit, **envelope)
    assert result["statusCode"] == 200, result
    return result["id"]


def list_occurrences(device):
    """Return `(dueOn, status)` of each replicated task, in date order."""
    return sorted((task["dueOn"], task["status"]) for task in device.list_records("scheduledTask"))


def list_notifications(device, kind):
    return [record for record in device.list_records("notification") if record["kind"] == kind]
