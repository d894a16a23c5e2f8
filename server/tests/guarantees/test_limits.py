"""Each limit refuses a request, names itself, and stores nothing."""

import pytest

from mastline.core.limits import MEGABYTE
from tests.guarantees.mutations import build_sync_arguments, build_valid_mutation
from tests.guarantees.routes import ROUTES
from tests.guarantees.sending import build_cookie_header, send_request
from tests.guarantees.snapshots import list_changed_tables
from tests.imports.files import build_csv
from tests.support.photos import build_image

MULTIPART = "multipart/form-data; boundary=x"
FILE_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
BODY_LIMITS = [
    ("POST /sync", "application/json", 5),
    ("POST /auth/login", "application/json", 5),
    ("POST /integration/readings", "application/json", 5),
    ("POST /photos", MULTIPART, 15),
    ("POST /imports/sites", MULTIPART, 20),
    ("POST /imports/assets", MULTIPART, 20),
    ("POST /console/import", MULTIPART, 20),
    ("POST /console/sign-in", MULTIPART, 5),
]


def post_endless_body(caller, route, headers):
    """Offer 1 MB chunks without end. Return the status code, the body and the megabytes read."""
    events, chunk_count = [], 0

    async def receive():
        nonlocal chunk_count
        chunk_count += 1
        prefix = FILE_PART_HEADER if chunk_count == 1 else b""
        return {"type": "http.request", "body": prefix.ljust(MEGABYTE), "more_body": True}

    async def send(event):
        events.append(event)

    headers = {"Authorization": f"Bearer {caller.token}", **build_cookie_header(caller), **headers}
    scope = {
        "type": "http",
        "method": "POST",
        "path": route.split()[1],
        "query_string": b"",
        "headers": [(name.lower().encode(), value.encode()) for name, value in headers.items()],
    }
    caller.http_client.portal.call(caller.http_client.app, scope, receive, send)
    return events[0]["status"], events[1]["body"].decode(), chunk_count


@pytest.mark.parametrize(("route", "content_type", "limit_mb"), BODY_LIMITS)
def test_declared_oversized_body_is_refused_unread(installation, route, content_type, limit_mb):
    headers = {"Content-Type": content_type, "Content-Length": str((limit_mb + 1) * MEGABYTE)}

    status_code, body, read_mb = post_endless_body(installation.callers["admin"], route, headers)

    assert (status_code, read_mb) == (413, 0)
    assert f"the limit of {limit_mb} MB" in body


@pytest.mark.parametrize(("route", "content_type", "limit_mb"), BODY_LIMITS)
def test_chunked_body_is_refused_at_the_limit(installation, route, content_type, limit_mb):
    headers = {"Content-Type": content_type}

    status_code, body, read_mb = post_endless_body(installation.callers["admin"], route, headers)

    assert (status_code, read_mb) == (413, limit_mb + 1)
    assert f"the limit of {limit_mb} MB" in body


def assert_refused(installation, response, expected_status_code, expected_limit):
    assert response.status_code == expected_status_code
    assert expected_limit in response.text
    assert list_changed_tables(installation.snapshot) == []


def test_more_than_500_mutations_are_refused(installation):
    target = installation.target
    mutations = [build_valid_mutation("ticket.create", target)] * 501

    response = send_request(target.supervisor, "POST /sync", build_sync_arguments(mutations))

    assert_refused(installation, response, 422, "at most 500 items")


@pytest.mark.parametrize("route", [route for route in ROUTES if "/integration/" in route])
def test_more_than_1000_integration_items_are_refused(installation, route):
    [(name, items)] = ROUTES[route].build_arguments(installation.target)["json"].items()

    response = send_request(installation.callers["api_key"], route, {"json": {name: items * 1001}})

    assert_refused(installation, response, 422, "at most 1000 items")


def test_text_over_10000_characters_is_refused(installation):
    payload = {"id": installation.target.tickets["open"]["id"], "text": "x" * 10_001}

    result = installation.target.supervisor.send("ticket.comment", payload)

    assert (result["statusCode"], result["error"]["message"]) == (
        422,
        "Text: String should have at most 10000 characters",
    )


@pytest.mark.parametrize(
    ("route", "build_file", "expected_status_code", "expected_limit"),
    [
        ("POST /photos", lambda: build_image().ljust(15 * MEGABYTE + 1), 413, "15 MB"),
        ("POST /photos", lambda: build_image("PNG", 0, (10_000, 5_001), "1"), 413, "50 megapixels"),
        ("POST /photos", lambda: build_image("GIF"), 422, "JPEG, PNG or WebP"),
        ("POST /imports/sites", lambda: b"x" * (20 * MEGABYTE + 1), 413, "20 MB"),
        (
            "POST /imports/sites",
            lambda: build_csv("code,lat,lng", *(f"S{index},6,3" for index in range(100_001))),
            413,
            "100,000 rows",
        ),
    ],
    ids=["photo_bytes", "photo_pixels", "photo_format", "import_bytes", "import_rows"],
)
def test_file_past_a_limit_is_refused(
    installation, route, build_file, expected_status_code, expected_limit
):
    arguments = {**ROUTES[route].build_arguments(installation.target), "file": build_file()}

    response = send_request(installation.target.supervisor, route, arguments)

    assert_refused(installation, response, expected_status_code, expected_limit)
