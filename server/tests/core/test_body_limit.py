import asyncio

import pytest

from mastline.core.limits import MEGABYTE
from tests.support.accounts import get_refusal

JSON_HEADERS = {"Content-Type": "application/json"}


def post_endless_body(app, headers):
    """Offer 1 MB chunks without end. Return the status code and the number of chunks read."""
    events, chunk_count = [], 0

    async def receive():
        nonlocal chunk_count
        chunk_count += 1
        return {"type": "http.request", "body": b" " * MEGABYTE, "more_body": True}

    async def send(event):
        events.append(event)

    scope = {
        "type": "http",
        "method": "POST",
        "path": "/auth/login",
        "query_string": b"",
        "headers": headers,
    }
    asyncio.run(app(scope, receive, send))
    return events[0]["status"], chunk_count


def test_declared_oversized_body_is_refused_unread(http_client):
    headers = [(b"content-length", str(5 * MEGABYTE + 1).encode())]

    assert post_endless_body(http_client.app, headers) == (413, 0)


def test_chunked_body_is_refused_as_soon_as_it_passes_the_limit(http_client):
    assert post_endless_body(http_client.app, []) == (413, 6)


def test_body_at_the_limit_is_read(http_client):
    response = http_client.post(
        "/auth/login", content=b"{}".ljust(5 * MEGABYTE), headers=JSON_HEADERS
    )

    assert get_refusal(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("path", "content_type", "expected_megabytes"),
    [
        ("/sync", "application/json", 5),
        ("/sync", "multipart/form-data; boundary=x", 5),
        ("/photos", "application/json", 5),
        ("/photos", "multipart/form-data; boundary=x", 15),
        ("/imports/sites", "multipart/form-data; boundary=x", 20),
    ],
)
def test_refusal_names_the_limit(http_client, path, content_type, expected_megabytes):
    headers = {"Content-Type": content_type, "Content-Length": str(21 * MEGABYTE)}

    response = http_client.post(path, headers=headers)

    assert response.status_code == 413
    assert (
        response.json()["message"] == f"This is larger than the limit of {expected_megabytes} MB."
    )
