"""For each HTTP route, who may call it and a valid request."""

from datetime import UTC, datetime
from uuid import uuid4

from tests.guarantees import policies
from tests.guarantees.mutations import build_sync_arguments, build_ticket_payload
from tests.guarantees.sending import Operation
from tests.imports.files import build_csv
from tests.support.accounts import NEW_PASSWORD
from tests.support.alarms import build_alarm
from tests.support.device import SITE_POSITION
from tests.support.organisation import PASSWORD, build_email
from tests.support.photos import build_image

PAST_TIME = "2024-05-01T10:00:00Z"


def build_credentials(records):
    return {"email": records.technician.user.email, "password": PASSWORD}


def build_member_path(records):
    return {"path": {"user_id": records.technician.id}}


def build_history_query(records):
    ids = {"siteId": records.site_id, "assetId": records.asset_id}
    return {"query": {**ids, "before": "2100-01-01T00:00:00Z", "limit": 50}}


def build_invitation(records):
    member = {"name": "Ngozi Eze", "email": build_email(), "role": "technician", "isAdmin": False}
    return {"json": {**member, "regionIds": [records.region_id]}}


def build_photo_upload(records):
    owner = {"ownerType": "ticket", "ownerId": records.tickets["assigned"]["id"]}
    form = {"id": str(uuid4()), **owner, "takenAt": PAST_TIME, **SITE_POSITION}
    return {"form": form, "file": build_image()}


def build_site_import(records):
    return {
        "form": {"defaultRegionId": records.region_id, "defaultTankCapacityL": 500},
        "file": build_csv("code,name,lat,lng", f"{records.site['code']},Renamed,6.5,3.25"),
    }


def build_asset_import(records):
    return {
        "form": {"columnMapping": "{}", "sheetName": "", "dryRun": "false"},
        "file": build_csv("Site,Type,Serial", f"{records.site['code']},Battery bank,B-1"),
    }


def build_console_import(records):
    arguments = build_site_import(records)
    arguments["form"] |= {"step": "import", "column.name": "name", "encoding": ""}
    return {**arguments, "query": {"kind": "sites"}}


def build_console_ticket(records):
    form = build_ticket_payload(records)
    return {"query": {"siteId": form.pop("siteId")}, "form": form}


def build_alarms(records):
    fields = {"raisedAt": PAST_TIME, "clearedAt": None, "assetSerial": "B-1"}
    return {"json": {"alarms": [build_alarm(siteCode=records.site["code"], **fields)]}}


def build_readings(records):
    measures = {"gridKwh": 100, "dgRunHours": 1000, "batteryV": 52, "fuelLevelPct": 50}
    reading = {"siteCode": records.site["code"], "at": datetime.now(UTC).isoformat(), **measures}
    return {"json": {"readings": [reading]}}


def build_tickets(records):
    ticket = {"siteCode": records.site["code"], "title": "Fence is down", "severity": "minor"}
    links = {"alarmCode": uuid4().hex, "externalId": uuid4().hex}
    return {"json": {"tickets": [{**ticket, **links, "description": "North side"}]}}


def build_alerts(records):
    alert = {
        "status": "resolved",
        "labels": {"site": records.site["code"], "alertname": "MainsFail", "severity": "major"},
        "annotations": {"summary": "Mains supply failed"},
        "startsAt": PAST_TIME,
        "endsAt": PAST_TIME,
    }
    return {"json": {"alerts": [alert]}}


PUBLIC_OPERATIONS = [
    Operation("GET /openapi.json", policies.ANYONE),
    Operation("GET /health", policies.ANYONE),
    Operation("HEAD /health", policies.ANYONE),
    Operation(
        "POST /auth/login", policies.ANYONE, lambda records: {"json": build_credentials(records)}
    ),
    Operation(
        "POST /auth/invitations/accept",
        policies.ANYONE,
        lambda records: {"json": {"code": records.invitation_code, "password": NEW_PASSWORD}},
    ),
    Operation(
        "POST /auth/password/forgot",
        policies.ANYONE,
        lambda records: {"json": {"email": records.technician.user.email}},
    ),
    Operation(
        "POST /auth/password/reset",
        policies.ANYONE,
        lambda records: {"json": {"code": records.reset_code, "password": NEW_PASSWORD}},
    ),
]

INTEGRATION_OPERATIONS = [
    Operation("POST /integration/alarms", policies.API_KEY, build_alarms),
    Operation("POST /integration/readings", policies.API_KEY, build_readings),
    Operation("POST /integration/tickets", policies.API_KEY, build_tickets),
    Operation("POST /integration/alertmanager", policies.API_KEY, build_alerts),
]

TEAM_OPERATIONS = [
    Operation("POST /auth/logout", policies.ANY_USER),
    Operation(
        "POST /auth/password/change",
        policies.ANY_USER,
        lambda _records: {"json": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}},
    ),
    Operation("POST /invitations", policies.SITE_SUPERVISOR, build_invitation),
    Operation(
        "POST /users/{user_id}/invitation",
        policies.MEMBER_MANAGER,
        lambda records: {"path": {"user_id": records.invited_user_id}},
    ),
    Operation("POST /users/{user_id}/password-reset", policies.MEMBER_MANAGER, build_member_path),
    Operation("POST /users/{user_id}/deactivate", policies.MEMBER_MANAGER, build_member_path),
    Operation("POST /users/{user_id}/reactivate", policies.MEMBER_MANAGER, build_member_path),
    Operation(
        "PATCH /users/{user_id}",
        policies.MEMBER_MANAGER,
        lambda records: {
            **build_member_path(records),
            "json": {"name": "Musa", "role": "technician", "regionIds": [records.region_id]},
        },
    ),
]

ADMIN_OPERATIONS = [
    Operation(
        "POST /regions",
        policies.ANY_ADMIN,
        lambda _records: {"json": {"name": "Coast", "timeZone": "Africa/Lagos"}},
    ),
    Operation(
        "PATCH /regions/{region_id}",
        policies.ORGANISATION_ADMIN,
        lambda records: {
            "path": {"region_id": records.region_id},
            "json": {"name": "Coast", "timeZone": "Africa/Accra"},
        },
    ),
    Operation(
        "DELETE /regions/{region_id}",
        policies.ORGANISATION_ADMIN,
        lambda records: {"path": {"region_id": records.empty_region_id}},
    ),
    Operation("POST /api-keys", policies.ANY_ADMIN, lambda _records: {"json": {"name": "NOC"}}),
    Operation("GET /api-keys", policies.ANY_ADMIN),
    Operation(
        "DELETE /api-keys/{api_key_id}",
        policies.ORGANISATION_ADMIN,
        lambda records: {"path": {"api_key_id": records.api_key_id}},
    ),
    Operation("GET /erp/settings", policies.ANY_ADMIN),
    Operation(
        "PUT /erp/settings",
        policies.ANY_ADMIN,
        lambda records: {"json": {"erpExportEnabled": False, "url": records.erp_url}},
    ),
    Operation("POST /erp/settings/signing-secret", policies.ANY_ADMIN),
    Operation("GET /erp/exports", policies.ANY_ADMIN, lambda _records: {"query": {"before": 9}}),
    Operation("POST /erp/exports", policies.ANY_ADMIN),
    Operation(
        "GET /erp/exports/{export_id}",
        policies.ORGANISATION_ADMIN,
        lambda records: {"path": {"export_id": records.export_id}},
    ),
    Operation(
        "GET /erp/exports/{export_id}/records",
        policies.ORGANISATION_ADMIN,
        lambda records: {"path": {"export_id": records.export_id}, "query": {"part": 1}},
    ),
]

SITE_OPERATIONS = [
    Operation("POST /sync", policies.ANY_USER, lambda _records: build_sync_arguments([])),
    Operation("GET /changes", policies.ANY_USER, lambda _records: {"query": {"since": ""}}),
    Operation("POST /photos", policies.SITE_USER, build_photo_upload),
    Operation(
        "GET /photos/{photo_id}",
        policies.SITE_USER,
        lambda records: {"path": {"photo_id": records.ticket_photo_id}},
    ),
    Operation(
        "GET /assets/serial-matches",
        policies.ANY_USER,
        lambda _records: {"query": {"serial": "B-1"}},
    ),
    Operation(
        "GET /assets/{asset_id}/events",
        policies.SITE_USER,
        lambda records: {"path": {"asset_id": records.asset_id}},
    ),
    Operation("GET /tickets/history", policies.SITE_USER, build_history_query),
    Operation("GET /alarms/history", policies.SITE_USER, build_history_query),
    Operation(
        "GET /sites/{site_id}/fuel-fills",
        policies.SITE_USER,
        lambda records: {
            "path": {"site_id": records.site_id},
            "query": {"beforeId": records.fill_id, "limit": 50},
        },
    ),
    Operation(
        "GET /fuel-fills/{fill_id}/trace",
        policies.SITE_SUPERVISOR,
        lambda records: {"path": {"fill_id": records.fill_id}},
    ),
    Operation(
        "GET /sites/{site_id}/tasks",
        policies.SITE_USER,
        lambda records: {
            "path": {"site_id": records.site_id},
            "query": {"beforeId": records.done_task_id},
        },
    ),
    Operation("POST /imports/sites", policies.SITE_SUPERVISOR, build_site_import),
    Operation("POST /imports/assets", policies.ANY_SUPERVISOR, build_asset_import),
]

CONSOLE_OPERATIONS = [
    Operation("GET /console", policies.ANYONE),
    Operation("GET /console/", policies.ANYONE),
    Operation(
        "GET /console/static/{file_path:path}",
        policies.ANYONE,
        lambda _records: {"path": {"file_path": "console.css"}},
    ),
    Operation(
        "GET /console/{unknown_path:path}",
        {**policies.ANY_USER, **dict.fromkeys(policies.USERS, 404)},
        lambda _records: {"path": {"unknown_path": "unknown"}},
    ),
    Operation(
        "GET /console/sign-in",
        policies.ANYONE,
        lambda _records: {"query": {"next": "/console/import", "expired": True}},
    ),
    Operation(
        "POST /console/sign-in",
        policies.ANYONE,
        lambda records: {"form": {**build_credentials(records), "next": "/console/import"}},
    ),
    Operation("POST /console/sign-out", policies.ANY_USER),
    Operation(
        "GET /console/tickets",
        policies.ANY_USER,
        lambda records: {
            "query": {"search": "fault", "page": 1, "raised": records.tickets["open"]["id"]}
        },
    ),
    Operation(
        "GET /console/tickets/new",
        policies.SITE_USER,
        lambda records: {"query": {"siteId": records.site_id, "search": ""}},
    ),
    Operation(
        "POST /console/tickets/new", {**policies.SITE_USER, "colleague": 403}, build_console_ticket
    ),
    Operation("GET /console/import", policies.ANY_SUPERVISOR),
    Operation("POST /console/import", policies.SITE_SUPERVISOR, build_console_import),
    Operation("GET /console/reports", policies.ANY_SUPERVISOR),
    Operation(
        "GET /console/reports/{report_name}.csv",
        policies.ANY_SUPERVISOR,
        lambda _records: {
            "path": {"report_name": "tickets"},
            "query": {"month": f"{datetime.now(UTC):%Y-%m}"},
        },
    ),
]

ROUTES = {
    operation.route: operation
    for operation in [
        *PUBLIC_OPERATIONS,
        *INTEGRATION_OPERATIONS,
        *TEAM_OPERATIONS,
        *ADMIN_OPERATIONS,
        *SITE_OPERATIONS,
        *CONSOLE_OPERATIONS,
    ]
}
