import httpx
import pytest

from mastline.accounts.passwords import PASSWORD_CONTEXT
from tests.guarantees.installation import create_installation
from tests.guarantees.snapshots import delete_all_rows
from tests.support.erp import run_receiver


@pytest.fixture(scope="session")
def erp_receiver():
    with run_receiver() as receiver:
        yield receiver


@pytest.fixture(scope="session")
def stored_installation(started_client, erp_receiver):
    installation = create_installation(started_client, erp_receiver.url)
    delete_all_rows()
    return installation


@pytest.fixture
def restrict_outbound_requests(monkeypatch, erp_receiver):
    """Generated input can set any ERP address. Only the test's own receiver may be contacted."""
    handle_request = httpx.HTTPTransport.handle_request
    blocked_urls = []

    def handle_allowed_request(transport, request):
        if request.url != erp_receiver.url:
            blocked_urls.append(request.url)
            raise httpx.ConnectError(f"url={request.url} is not the test's receiver")
        return handle_request(transport, request)

    monkeypatch.setattr(httpx.HTTPTransport, "handle_request", handle_allowed_request)
    yield
    assert blocked_urls == []


@pytest.fixture
def reduce_password_cost():
    configuration = PASSWORD_CONTEXT.to_dict()
    PASSWORD_CONTEXT.update(bcrypt_sha256__default_rounds=4)
    yield
    PASSWORD_CONTEXT.load(configuration)


@pytest.fixture
def installation(stored_installation, restrict_outbound_requests, reduce_password_cost):
    stored_installation.restore()
    yield stored_installation
    delete_all_rows()
