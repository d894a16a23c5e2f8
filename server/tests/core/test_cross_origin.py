ORIGIN_HEADERS = {"Origin": "https://other.example.com"}


def list_cors_headers(response):
    return [name for name in response.headers if name.startswith("access-control-")]


def test_response_grants_no_cross_origin_access(http_client):
    assert list_cors_headers(http_client.get("/health", headers=ORIGIN_HEADERS)) == []


def test_preflight_request_is_refused(http_client):
    headers = {**ORIGIN_HEADERS, "Access-Control-Request-Method": "POST"}

    response = http_client.options("/auth/login", headers=headers)

    assert (response.status_code, list_cors_headers(response)) == (405, [])
