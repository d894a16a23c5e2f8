import pytest

from tests.web.browser import find_input_value

PAGES = ["/tickets", "/tickets/new", "/import", "/reports", "/reports/fuel.csv?month=2027-01"]


@pytest.mark.parametrize("path", PAGES)
def test_anonymous_visitor_is_sent_to_sign_in(browser, path):
    assert browser.get(path).url.path == "/console/sign-in"


def test_sign_in_returns_to_the_requested_page(browser, admin):
    next_path = find_input_value(browser.get("/import?kind=assets"), "next")

    response = browser.sign_in(admin, next=next_path)

    assert response.url.raw_path == b"/console/import?kind=assets"


@pytest.mark.parametrize("next_path", ["//other.example", "https://other.example/console/tickets"])
def test_sign_in_does_not_redirect_outside_the_console(browser, admin, next_path):
    response = browser.sign_in(admin, next=next_path)

    assert response.history[0].headers["Location"] == "/console/tickets"


def test_wrong_password_keeps_the_email(browser, admin):
    response = browser.sign_in(admin, password="wrong")

    assert response.status_code == 401
    assert "Wrong email or password" in response.text
    assert admin.user.email in response.text


def test_session_cookie_is_http_only_and_same_site(browser, admin):
    cookie = browser.sign_in(admin).history[0].headers["Set-Cookie"]

    assert {"HttpOnly", "SameSite=lax", "Path=/console"} <= set(cookie.split("; "))


def test_cookie_is_secure_over_https(http_client):
    response = http_client.get("https://testserver/console/sign-in")

    assert "Secure" in response.headers["Set-Cookie"]


def test_sign_out_revokes_the_session(console, http_client):
    token = http_client.cookies["mastline_session"]

    console.submit("/sign-out")

    assert (
        http_client.get("/changes", headers={"Authorization": f"Bearer {token}"}).status_code == 401
    )


def test_revoked_session_is_explained(console, http_client):
    token = http_client.cookies["mastline_session"]
    http_client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert "Your session has ended" in console.get("/tickets").text


@pytest.mark.parametrize("path", ["/sign-in", "/sign-out", "/tickets/new", "/import"])
@pytest.mark.parametrize("csrf_token", ["", "é" * 64])
def test_form_without_its_csrf_token_is_refused(console, path, csrf_token):
    assert console.submit(path, csrfToken=csrf_token).status_code == 403


def test_csrf_token_from_before_sign_in_is_refused(browser, admin):
    csrf_token = find_input_value(browser.get("/sign-in"), "csrfToken")
    browser.sign_in(admin)

    assert browser.submit("/sign-out", csrfToken=csrf_token).status_code == 403


@pytest.mark.parametrize("path", PAGES[2:])
def test_technician_cannot_open_supervisor_pages(browser, technician, path):
    browser.sign_in(technician)

    assert browser.get(path).status_code == 403


@pytest.mark.parametrize("path", [*PAGES, "/sign-in", "/missing"])
def test_pages_are_not_cached_or_framed(console, path):
    headers = console.get(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


@pytest.mark.parametrize(
    ("path", "expected_status_code"),
    [
        ("/missing", 404),
        ("/tickets?page=x", 422),
        ("/tickets?search=%00", 422),
        ("/tickets/new?search=%00", 422),
        ("/reports/fuel.csv?month=9999-13", 422),
    ],
)
def test_invalid_address_gives_an_error_page(console, path, expected_status_code):
    response = console.get(path)

    assert (response.status_code, "Go to tickets" in response.text) == (expected_status_code, True)


def test_stylesheet_is_served_without_signing_in(browser):
    assert browser.get("/static/console.css").headers["Content-Type"].startswith("text/css")
