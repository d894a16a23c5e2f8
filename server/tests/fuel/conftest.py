import pytest


@pytest.fixture
def metered_site(organisation, technician):
    return organisation.create_site(technicianId=technician.id, burnRateLph=2.5)
