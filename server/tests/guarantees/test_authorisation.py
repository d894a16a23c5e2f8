"""Every route and mutation type, for every kind of caller."""

from typing import get_args

import pytest
from fastapi.routing import iter_route_contexts

from mastline.main import app
from mastline.sync.registry import MUTATION_HANDLERS
from tests.guarantees import policies
from tests.guarantees.mutations import MUTATIONS
from tests.guarantees.routes import ROUTES
from tests.guarantees.sending import get_outcome, send_request
from tests.guarantees.snapshots import list_changed_tables

OPERATIONS = {**ROUTES, **MUTATIONS}
OUTSIDE_CALLERS = (*policies.NON_USERS, *policies.OUTSIDE_USERS)


def test_every_route_has_an_entry():
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
    }

    assert routes == {*ROUTES, "WEBSOCKET /live"}


def test_every_mutation_type_has_an_entry():
    annotations = [model.model_fields["type"].annotation for model in MUTATION_HANDLERS]

    assert {get_args(annotation)[0] for annotation in annotations} == set(MUTATIONS)


@pytest.mark.parametrize("operation", OPERATIONS.values(), ids=OPERATIONS)
def test_only_permitted_callers_succeed(installation, operation):
    outcomes = {}
    for name, caller in installation.callers.items():
        arguments = operation.build_arguments(installation.target)
        response = send_request(caller, operation.route, arguments)
        outcomes[name] = get_outcome(response)

        if name in OUTSIDE_CALLERS:
            assert installation.target.marker not in response.text, name
        if changed_tables := list_changed_tables(installation.snapshot):
            assert outcomes[name] == 200, f"the refusal of {name} changed {changed_tables}"
            installation.restore()

    assert outcomes == operation.policy


def test_live_connection_admits_only_active_users(installation, started_client):
    outcomes = {}
    for name, caller in installation.callers.items():
        with started_client.websocket_connect("/live") as socket:
            socket.send_json({"token": caller.token})
            event = socket.receive()
        outcomes[name] = event.get("text") or event["code"]

    assert outcomes == {
        **dict.fromkeys(policies.NON_USERS, 4401),
        **dict.fromkeys(policies.USERS, '{"type":"ready"}'),
    }
