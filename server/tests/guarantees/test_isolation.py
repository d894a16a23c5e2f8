"""A permitted caller who names a record of another region or organisation reaches nothing."""

from itertools import pairwise
from uuid import UUID, uuid4

import pytest

from mastline.main import app
from tests.guarantees import policies
from tests.guarantees.mutations import MUTATIONS, build_submission, build_valid_mutation
from tests.guarantees.nested_values import get_field_name, iterate_values, replace_value
from tests.guarantees.records import OPTIONAL_PHOTO_ITEM
from tests.guarantees.routes import ROUTES
from tests.guarantees.sending import get_outcome, get_permitted_caller, send_request
from tests.guarantees.snapshots import list_changed_tables, take_snapshot
from tests.imports.files import get_counts
from tests.support.device import Device

OPERATIONS = {**ROUTES, **MUTATIONS}
CREATE_TYPES = [name for name in MUTATIONS if name.endswith(".create")]

# An id out of scope is a 404, except in these fields. With 200, the id is ignored.
OUTCOMES_BY_FIELD = {
    "assigneeId": 422,
    "technicianId": 422,
    "baseUpdateId": 200,
    "photoIds": 200,
    "receiptPhotoId": 200,
    "raised": 200,
    ("user.update", "id"): 403,
    ("scheduledTask.submit", "assetId"): 200,
    ("scheduledTask.submit", "photoIds"): 422,
    ("GET /tickets/history", "assetId"): 200,
    ("GET /alarms/history", "assetId"): 200,
    ("GET /sites/{site_id}/tasks", "beforeId"): 200,
}
# Technicians and checklists belong to the whole organisation. A member's id is in the matrix.
ORGANISATION_WIDE_FIELDS = {
    "assigneeId",
    "technicianId",
    "templateId",
    "user_id",
    ("checklistTemplate.update", "id"),
    ("checklistTemplate.archive", "id"),
}


def is_uuid(value):
    try:
        return str(UUID(value)) == value
    except (AttributeError, TypeError, ValueError):
        return False


def find_record_ids(operation, records):
    """Map the path of each existing record's id to that id. A new id differs in each request."""
    first, second = (dict(iterate_values(operation.build_arguments(records))) for _ in range(2))
    return {
        path: value for path, value in first.items() if is_uuid(value) and value == second[path]
    }


def download_replica(device):
    fresh_device = Device(device.http_client, device.token, device.user)
    fresh_device.pull()
    return fresh_device.replica


def iterate_id_paths(schema, schemas, parent_path=()):
    """Yield the property names that lead to each UUID field of an OpenAPI schema."""
    for path, value in iterate_values(schema):
        names = (*parent_path, *(name for key, name in pairwise(path) if key == "properties"))
        if path[-1:] == ("$ref",):
            yield from iterate_id_paths(schemas[value.rpartition("/")[2]], schemas, names)
        elif path[-1:] == ("format",) and value == "uuid":
            yield names


@pytest.mark.parametrize("mutation_type", MUTATIONS)
def test_payload_of_the_matrix_sets_every_id_field(stored_installation, mutation_type):
    schemas = app.openapi()["components"]["schemas"]
    reference = schemas["SyncMutation"]["discriminator"]["mapping"][mutation_type]
    mutation = build_valid_mutation(mutation_type, stored_installation.target)

    # List indices and checklist item ids are not property names.
    id_paths = {
        tuple(key for key in path if key not in (0, OPTIONAL_PHOTO_ITEM["id"]))
        for path, value in iterate_values(mutation)
        if is_uuid(value)
    }

    assert id_paths == set(iterate_id_paths({"$ref": reference}, schemas))


@pytest.mark.parametrize("scope", ["outside", "foreign"])
def test_id_out_of_scope_reaches_no_record(installation, scope, subtests):
    records = getattr(installation, scope)
    owners = (records.supervisor, records.technician)
    owner_replicas = [download_replica(owner) for owner in owners]

    for name, operation in OPERATIONS.items():
        if scope == "outside" and operation.policy == policies.ORGANISATION_ADMIN:
            continue
        for path, record_id in find_record_ids(operation, records).items():
            field = get_field_name(path)
            if scope == "outside" and {field, (name, field)} & ORGANISATION_WIDE_FIELDS:
                continue
            with subtests.test(f"{name} {field}"):
                caller = get_permitted_caller(installation, operation)
                arguments = operation.build_arguments(installation.target)

                response = send_request(
                    caller, operation.route, replace_value(arguments, path, record_id)
                )

                outcome = get_outcome(response)
                assert outcome == OUTCOMES_BY_FIELD.get(
                    (name, field), OUTCOMES_BY_FIELD.get(field, 404)
                )
                assert records.marker not in response.text
                if list_changed_tables(installation.snapshot):
                    assert outcome == 200
                    assert records.marker not in str(download_replica(caller))
                    assert [download_replica(owner) for owner in owners] == owner_replicas
                    installation.restore()


def list_ids_of_each_entity(records):
    ids_by_entity = dict(download_replica(records.supervisor).keys())
    return {*ids_by_entity.values(), records.technician.id, records.notification_id}


@pytest.mark.parametrize("mutation_type", CREATE_TYPES)
def test_foreign_id_as_a_create_id_joins_no_organisations(installation, mutation_type):
    foreign, caller = installation.foreign, installation.target.supervisor
    foreign_replica = download_replica(foreign.technician)
    mutations = [
        replace_value(
            build_valid_mutation(mutation_type, installation.target), ("payload", "id"), record_id
        )
        for record_id in list_ids_of_each_entity(foreign)
    ]

    results = caller.push(mutations)

    assert {result["statusCode"] for result in results} == {200, 409}
    assert download_replica(foreign.technician) == foreign_replica
    assert foreign.org_id not in [
        record.get("orgId") for record in download_replica(caller).values()
    ]
    assert foreign.marker not in str(download_replica(caller))


@pytest.mark.parametrize(
    "mutation_type",
    ["ticket.comment", "ticket.start", "checklistTemplate.update", "scheduledTask.submit"],
)
def test_foreign_id_as_the_id_of_a_stored_mutation_changes_nothing_foreign(
    installation, mutation_type
):
    foreign, caller = installation.foreign, installation.target.supervisor
    foreign_replica = download_replica(foreign.technician)
    mutations = [
        build_valid_mutation(mutation_type, installation.target, id=record_id)
        for record_id in list_ids_of_each_entity(foreign)
    ]

    results = caller.push(mutations)

    assert {result["statusCode"] for result in results} == {200, 409}
    assert download_replica(foreign.technician) == foreign_replica
    assert foreign.marker not in str(download_replica(caller))


def test_mutation_id_that_another_user_applied_is_not_taken_for_a_replay(installation):
    technician, mutation_id = installation.target.technician, uuid4()
    foreign_user = installation.foreign.technician
    foreign_user.apply("user.update", {"id": foreign_user.id, "name": "First"}, id=mutation_id)

    technician.apply("user.update", {"id": technician.id, "name": "Second"}, id=mutation_id)

    assert download_replica(technician)["user", technician.id]["name"] == "Second"


def test_foreign_task_named_as_a_successor_cannot_be_started(installation):
    technician, foreign_task_id = installation.target.technician, installation.foreign.audit_task_id
    submission = build_submission(installation.target)
    submission["successor"]["id"] = foreign_task_id
    technician.apply("scheduledTask.submit", submission)
    snapshot = take_snapshot()

    result = technician.send("scheduledTask.start", {"id": foreign_task_id})

    assert (result["statusCode"], list_changed_tables(snapshot)) == (404, [])


def test_foreign_photo_id_cannot_be_uploaded_again(installation):
    arguments = ROUTES["POST /photos"].build_arguments(installation.target)
    arguments["form"]["id"] = installation.foreign.ticket_photo_id

    response = send_request(installation.target.technician, "POST /photos", arguments)

    assert (response.status_code, list_changed_tables(installation.snapshot)) == (409, [])


@pytest.mark.parametrize("route", ["POST /imports/sites", "POST /imports/assets"])
def test_import_cannot_reach_a_site_of_another_region_by_its_code(installation, route):
    arguments = ROUTES[route].build_arguments(installation.target)
    arguments["file"] = ROUTES[route].build_arguments(installation.outside)["file"]

    response = send_request(installation.target.supervisor, route, arguments)

    assert (get_counts(response), list_changed_tables(installation.snapshot)) == ((0, 0, 0, 1), [])


def test_serial_search_stays_within_the_organisation(installation):
    foreign = installation.foreign
    serial = download_replica(foreign.technician)["asset", foreign.asset_id]["serial"]

    response = installation.callers["admin"].get(
        "/assets/serial-matches", params={"serial": serial}
    )

    assert response.json() == []


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/console/tickets", {"tab": "closed"}),
        ("/console/tickets/new", {"search": "hill"}),
        ("/console/reports/fuel.csv", {}),
        ("/console/reports/tickets.csv", {}),
        ("/console/reports/maintenance.csv", {}),
    ],
)
def test_console_lists_only_the_callers_sites(installation, path, query):
    target = installation.target
    month = download_replica(target.supervisor)["scheduledTask", target.done_task_id]["dueOn"][:7]

    response = send_request(target.supervisor, f"GET {path}", {"query": {"month": month, **query}})

    all_records = (target, installation.outside, installation.foreign)
    assert [records.marker in response.text for records in all_records] == [True, False, False]


def test_changes_hold_no_id_from_a_site_out_of_scope(installation):
    target = installation.target
    target.supervisor.push([build_valid_mutation(name, target) for name in MUTATIONS])
    site_record_ids = {
        record_id
        for (entity, record_id), record in download_replica(target.supervisor).items()
        if entity == "site" or record.get("siteId")
    }

    responses = [installation.callers[name].get("/changes") for name in policies.OUTSIDE_USERS]

    received_text = "".join(response.raise_for_status().text for response in responses)
    assert [record_id for record_id in site_record_ids if record_id in received_text] == []
