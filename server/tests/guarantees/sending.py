"""Sends a described request as any caller, whatever values it holds."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from urllib.parse import quote, urlencode

from pydantic_core import to_jsonable_python

from tests.web.browser import find_input_value

CSRF_COOKIE = "mastline_csrf=nonce"


@dataclass(frozen=True)
class Operation:
    """`build_arguments(records)` returns any of `path`, `query`, `json`, `form` and `file`."""

    route: str
    policy: dict
    build_arguments: Callable = lambda _records: {}


def encode_text(value):
    """A lone surrogate becomes invalid UTF-8, which is how one arrives outside JSON."""
    return str(value).encode(errors="surrogatepass")


def encode_json(value):
    """Unlike httpx, this writes NaN and lone surrogates. Bytes stand for a malformed body."""
    return value if isinstance(value, bytes) else json.dumps(value, default=to_jsonable_python)


def encode_fields(fields):
    return {name: encode_text(value) for name, value in fields.items()}


def build_cookie_header(caller):
    session_cookie = f"; mastline_session={caller.token}" if caller.token else ""
    return {"Cookie": CSRF_COOKIE + session_cookie}


@cache
def fetch_csrf_token(caller):
    page = caller.http_client.get("/console/sign-in", headers=build_cookie_header(caller))
    return find_input_value(page, "csrfToken")


def build_url(path_template, arguments):
    path = path_template.replace(":path}", "}").format_map(
        {name: quote(value) for name, value in encode_fields(arguments.get("path", {})).items()}
    )
    return f"{path}?{urlencode(encode_fields(arguments.get('query', {})))}"


def send_request(caller, route, arguments):
    method, path_template = route.split()
    headers = {"Authorization": f"Bearer {caller.token}"} if caller.token else {}
    form = encode_fields(arguments.get("form", {}))
    if path_template.startswith("/console"):
        headers = build_cookie_header(caller)
        if method == "POST":
            form["csrfToken"] = fetch_csrf_token(caller)

    body = {}
    if "json" in arguments:
        headers["Content-Type"] = "application/json"
        body = {"content": encode_json(arguments["json"])}
    elif "file" in arguments:
        body = {"data": form, "files": {"file": ("upload", arguments["file"])}}
    elif form:
        headers["Content-Type"] = "application/x-www-form-urlencoded"
        body = {"content": urlencode(form)}
    return caller.http_client.request(
        method, build_url(path_template, arguments), headers=headers, follow_redirects=False, **body
    )


def list_status_codes(response):
    """Return the items' status codes for a batch, and otherwise the response's own."""
    if response.status_code == 200 and response.content.startswith(b'{"results":'):
        return [result["statusCode"] for result in response.json()["results"]]
    return [response.status_code]


def get_outcome(response):
    """Return one status code, with 200 for any success and 401 for a redirect to sign-in."""
    if "expired=" in response.headers.get("Location", ""):
        return 401
    status_code = max(list_status_codes(response), default=200)
    return 200 if status_code < 400 else status_code


def get_permitted_caller(installation, operation):
    names = ("supervisor", "technician", "admin", "api_key")
    return installation.callers[min(names, key=operation.policy.get)]
