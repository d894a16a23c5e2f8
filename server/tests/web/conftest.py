import pytest

from tests.web.browser import Browser


@pytest.fixture
def browser(http_client):
    return Browser(http_client)


@pytest.fixture
def console(browser, supervisor):
    """A browser in which a supervisor is signed in."""
    browser.sign_in(supervisor)
    return browser
