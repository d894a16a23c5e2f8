import pytest

from tests.support.erp import run_receiver


@pytest.fixture
def receiver(admin):
    """A receiver for which the organisation's export is turned on."""
    with run_receiver() as server:
        admin.request("PUT", "/erp/settings", {"erpExportEnabled": True, "url": server.url})
        yield server
