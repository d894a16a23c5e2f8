"""Replaces each value of each valid request, one at a time, with values that break parsers."""

import math

import pytest

from mastline.core.limits import MAX_MUTATION_COUNT
from tests.guarantees.mutations import MUTATIONS, build_sync_arguments, build_valid_mutation
from tests.guarantees.nested_values import iterate_values, replace_value
from tests.guarantees.readers import assert_stored_data_is_readable
from tests.guarantees.routes import INTEGRATION_OPERATIONS, ROUTES
from tests.guarantees.sending import (
    build_cookie_header,
    fetch_csrf_token,
    get_permitted_caller,
    list_status_codes,
    send_request,
)
from tests.support.device import build_mutation

EXTREME_STRINGS = [
    "",
    "a\x00b",
    "a\ud800b",
    "ß" * 64,
    "x" * 10_001,
    "NaN",
    "9999-12-31",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01T00:00:00+23:59",
]
# The limits of what is accepted, which reach the arithmetic behind the validation.
EXTREME_TIMES = ["1969-01-01T00:00:00Z", "2199-12-31T23:59:59Z", "1900-01-01", "2199-12-31"]
EXTREME_NUMBERS = [math.nan, math.inf, -1, 0, 5e-324, 1e6, 1e12, 1e308, 2**63, -(10**400)]
WRONG_TYPES = [None, True, 1.5, [], [None], {}, {"a\ud800b": 1}, {"a\x00b": {}}]

ENVELOPE = {"clockOffsetMs": 0, "location": {"lat": 6.6, "lng": 3.35, "accuracyM": 5}}
# The other mutation types share the envelope's validation, and only store its values.
TYPES_WITH_ENVELOPE_ARITHMETIC = ["fuelFill.create", "powerReading.create", "scheduledTask.submit"]


def list_replacements(value, *, is_json):
    replacements = [*WRONG_TYPES] if is_json else []
    if isinstance(value, str):
        replacements += EXTREME_STRINGS + EXTREME_TIMES
    elif isinstance(value, int | float):
        replacements += EXTREME_NUMBERS
    return replacements


def iterate_variants(build_value, is_included):
    """`build_value` is called for each variant, so that each has new ids."""
    for path, value in iterate_values(build_value()):
        if path and is_included(path):
            is_json = path[0] not in ("path", "query", "form", "file")
            for replacement in list_replacements(value, is_json=is_json):
                yield f"{path}={replacement!r:.40}", replace_value(build_value(), path, replacement)


@pytest.mark.parametrize("operation", ROUTES.values(), ids=ROUTES)
def test_no_value_in_a_request_causes_a_server_error(installation, operation):
    caller = get_permitted_caller(installation, operation)
    variants = iterate_variants(
        lambda: operation.build_arguments(installation.target), lambda _path: True
    )

    failures = [
        label
        for label, arguments in variants
        if max(list_status_codes(send_request(caller, operation.route, arguments)), default=0)
        >= 500
    ]

    assert failures == []
    if operation in INTEGRATION_OPERATIONS:
        assert_stored_data_is_readable(installation)


def find_failed_mutations(installation, mutation_type, is_included):
    caller = get_permitted_caller(installation, MUTATIONS[mutation_type])
    variants = list(
        iterate_variants(
            lambda: build_valid_mutation(mutation_type, installation.target, **ENVELOPE),
            is_included,
        )
    )
    failures = []
    for start in range(0, len(variants), MAX_MUTATION_COUNT):
        labels, mutations = zip(*variants[start : start + MAX_MUTATION_COUNT], strict=True)
        response = send_request(caller, "POST /sync", build_sync_arguments(mutations))
        assert response.status_code == 200, response.text
        results = zip(labels, list_status_codes(response), strict=False)
        failures += [label for label, status_code in results if status_code >= 500]
    return failures


@pytest.mark.parametrize("mutation_type", MUTATIONS)
def test_no_value_in_a_payload_causes_a_server_error(installation, mutation_type):
    failures = find_failed_mutations(
        installation, mutation_type, lambda path: path[0] in ("payload", "occurredAt")
    )

    assert failures == []
    assert_stored_data_is_readable(installation)


@pytest.mark.parametrize("mutation_type", TYPES_WITH_ENVELOPE_ARITHMETIC)
def test_no_value_in_an_envelope_causes_a_server_error(installation, mutation_type):
    failures = find_failed_mutations(installation, mutation_type, lambda path: path[0] != "payload")

    assert failures == []
    assert_stored_data_is_readable(installation)


@pytest.mark.parametrize("burn_rate_lph", [5e-324, 1_000])
@pytest.mark.parametrize("tank_capacity_l", [0, 5e-324, 10, 1e6])
def test_no_tank_causes_a_server_error_in_later_fuel_work(
    installation, tank_capacity_l, burn_rate_lph
):
    target = installation.target
    tank = {"tankCapacityL": tank_capacity_l, "burnRateLph": burn_rate_lph}
    mutation_types = ["fuelFill.create", "powerReading.create", "scheduledTask.submit"] * 2

    results = target.supervisor.push(
        [
            build_mutation("site.update", {"id": target.site_id, **tank}),
            *(build_valid_mutation(mutation_type, target) for mutation_type in mutation_types),
        ]
    )

    assert [result["statusCode"] for result in results[1:]] == [200] * 6
    assert_stored_data_is_readable(installation)


@pytest.mark.parametrize(
    ("route", "header", "row"),
    [
        (
            "POST /imports/sites",
            "code,name,lat,lng,tank,burn rate,region",
            "{},Ikeja,6.5,3.2,900,2,",
        ),
        ("POST /imports/assets", "site,type,serial,make,installed", "{},Mast,B-1,Exide,2021-03-25"),
    ],
    ids=["sites", "assets"],
)
def test_no_value_in_an_imported_cell_causes_a_server_error(installation, route, header, row):
    target = installation.target
    cells = row.format(target.site["code"]).split(",")

    for index in range(len(cells)):
        for value in [*EXTREME_STRINGS, *EXTREME_TIMES, *EXTREME_NUMBERS]:
            content = f"{header}\n{','.join(replace_value(cells, (index,), str(value)))}"
            arguments = {"file": content.encode(errors="surrogatepass")}
            assert send_request(target.supervisor, route, arguments).status_code < 500

    assert_stored_data_is_readable(installation)


@pytest.mark.parametrize(
    "content",
    [b"", b"\xff\xfe\x00", b"[" * 100_000, b'{"mutations": [' + b"9" * 5_000 + b"]}"],
    ids=["empty", "invalid_utf8", "deep_nesting", "long_integer"],
)
@pytest.mark.parametrize(
    "content_type",
    ["application/json", "application/x-www-form-urlencoded", "multipart/form-data; boundary=x"],
)
def test_malformed_body_is_refused(installation, started_client, content, content_type):
    token = installation.target.supervisor.token
    headers = {"Content-Type": content_type, "Authorization": f"Bearer {token}"}

    for path in ("/sync", "/photos", "/imports/sites", "/console/sign-in"):
        response = started_client.post(path, content=content, headers=headers)
        assert response.status_code in (400, 403, 422), path


@pytest.mark.parametrize("charset", ["utf-7", "unicode_escape", "hex", "undefined"])
def test_form_in_an_unusual_charset_causes_no_server_error(installation, charset):
    caller = installation.callers["anonymous"]
    fields = {"csrfToken": fetch_csrf_token(caller), "email": r"+2AA-\ud800"}
    content_type = f"multipart/form-data; boundary=x; charset={charset}"

    response = caller.http_client.post(
        "/console/sign-in",
        files={name: (None, value) for name, value in fields.items()},
        headers={"Content-Type": content_type, **build_cookie_header(caller)},
    )

    assert response.status_code in (400, 422)
