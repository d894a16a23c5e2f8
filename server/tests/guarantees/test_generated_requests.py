"""Requests that Schemathesis generates from openapi.json, with the ids of real records mixed in.

GENERATED_EXAMPLE_COUNT lengthens the run, and GENERATED_SEED changes its requests.
"""

import json
import os
from functools import cache, partial

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.guarantees.mutations import MUTATIONS
from tests.guarantees.nested_values import get_field_name, iterate_values, replace_value
from tests.guarantees.readers import assert_stored_data_is_readable
from tests.guarantees.routes import ROUTES
from tests.guarantees.sending import get_permitted_caller, list_status_codes, send_request
from tests.support.server import SERVER_DIRECTORY

EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "8"))
SEED = int(os.environ.get("GENERATED_SEED", "1"))

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
MUTATION_REFERENCES = DOCUMENT["components"]["schemas"]["SyncMutation"]["discriminator"]["mapping"]
ROUTES_WITH_INPUT = [
    f"{method.upper()} {path}"
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if "parameters" in operation or "requestBody" in operation
]
REFERENCE_FIELDS = ("id", "siteCode", "site", "ownerType", "file", "location", "answers")


@cache
def load_schema(mutation_type=None):
    """Given `mutation_type`, `POST /sync` takes one to three mutations of that type only."""
    if mutation_type is None:
        return schemathesis.openapi.from_dict(DOCUMENT)
    path = ("components", "schemas", "SyncRequest", "properties", "mutations")
    items = {"$ref": MUTATION_REFERENCES[mutation_type]}
    mutations = {"type": "array", "items": items, "minItems": 1, "maxItems": 3}
    return schemathesis.openapi.from_dict(replace_value(DOCUMENT, path, mutations))


def convert_case(case):
    arguments = {"path": case.path_parameters, "query": case.query}
    if case.media_type == "application/json":
        arguments["json"] = case.body
    elif isinstance(case.body, dict):
        arguments["form"] = {name: value for name, value in case.body.items() if name != "file"}
        arguments["file"] = str(case.body.get("file")).encode(errors="surrogatepass")
    return arguments


def is_reference(path):
    """True for a field that only passes the handler's checks if it matches stored data."""
    name = get_field_name(path)
    return name.endswith(("Id", "Ids", "_id")) or name in REFERENCE_FIELDS


def mix_in_references(value, build_valid_arguments, path=()):
    """`build_valid_arguments` is called for each reference, so that new ids differ."""
    if is_reference(path):
        return dict(iterate_values(build_valid_arguments())).get(path, value)
    if isinstance(value, dict):
        return {
            key: mix_in_references(child, build_valid_arguments, (*path, key))
            for key, child in value.items()
        }
    if isinstance(value, list):
        return [mix_in_references(child, build_valid_arguments, (*path, 0)) for child in value]
    return value


def mix_into_valid_request(data, arguments, valid_arguments):
    """Replace a few values of the valid request with their generated counterparts."""
    generated_values = dict(iterate_values(arguments))
    paths = [
        path
        for path, value in iterate_values(valid_arguments)
        if path in generated_values and not isinstance(value, dict | list)
    ]
    for path in data.draw(st.lists(st.sampled_from(paths), max_size=6)) if paths else []:
        valid_arguments = replace_value(valid_arguments, path, generated_values[path])
    return valid_arguments


def draw_arguments(data, api_operation, build_valid_arguments):
    """A request that is wholly generated rarely passes the handler's first check."""
    mode = data.draw(st.sampled_from(GenerationMode))
    arguments = convert_case(data.draw(api_operation.as_strategy(mode)))
    match data.draw(st.sampled_from(["mostly_valid", "real_references", "generated"])):
        case "mostly_valid":
            return mix_into_valid_request(data, arguments, build_valid_arguments())
        case "real_references":
            return mix_in_references(arguments, build_valid_arguments)
    return arguments


def send_generated_requests(installation, operation, schema):
    """Return every status code that the requests, or their items, received."""
    method, path = operation.route.split()
    caller = get_permitted_caller(installation, operation)
    build_valid_arguments = partial(operation.build_arguments, installation.target)
    status_codes = set()

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.data())
    def send_generated_request(data):
        arguments = draw_arguments(data, schema[path][method], build_valid_arguments)
        response_codes = list_status_codes(send_request(caller, operation.route, arguments))
        assert max(response_codes, default=200) < 500, arguments
        status_codes.update(response_codes)

    send_generated_request()
    return status_codes


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_generated_request_causes_no_server_error(installation, route):
    status_codes = send_generated_requests(installation, ROUTES[route], load_schema())

    assert status_codes - {401}, "every generated request was unauthenticated"


@pytest.mark.parametrize("mutation_type", MUTATIONS)
def test_generated_mutation_causes_no_server_error(installation, mutation_type):
    status_codes = send_generated_requests(
        installation, MUTATIONS[mutation_type], load_schema(mutation_type)
    )

    assert 200 in status_codes, "no generated mutation reached the end of its handler"
    assert_stored_data_is_readable(installation)
