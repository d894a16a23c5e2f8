import pytest
from sqlmodel import select

from mastline.models.accounts import ApiKey
from tests.support.accounts import get_refusal
from tests.support.device import BearerClient


@pytest.fixture
def api_key(admin):
    return admin.post("/api-keys", {"name": "Monitoring"}).json()


def post_alarm(http_client, token, site):
    alarm = {"siteCode": site["code"], "code": "DOOR", "severity": "minor", "message": "Door open"}
    return BearerClient(http_client, token).post("/integration/alarms", {"alarms": [alarm]})


def test_created_key_posts_alarms(http_client, api_key, site):
    assert post_alarm(http_client, api_key["key"], site).status_code == 200


def test_organisation_record_reports_a_new_key(admin):
    admin.pull()

    admin.post("/api-keys", {"name": "Monitoring"})

    assert admin.list_records("organisation")[0]["hasApiKey"] is True


def test_organisation_record_ignores_a_revoked_key(admin, api_key):
    admin.pull()

    admin.request("DELETE", f"/api-keys/{api_key['id']}")

    assert admin.list_records("organisation")[0]["hasApiKey"] is False


def test_key_is_not_stored_in_plain_text(db_session, api_key):
    assert api_key["key"] not in db_session.exec(select(ApiKey)).one().model_dump_json()


def test_list_omits_the_key(admin, api_key):
    (summary,) = admin.get("/api-keys").json()["apiKeys"]

    assert sorted(summary) == ["createdAt", "id", "name", "revokedAt"]


def test_revoked_key_is_refused(http_client, admin, api_key, site):
    admin.request("DELETE", f"/api-keys/{api_key['id']}")

    assert get_refusal(post_alarm(http_client, api_key["key"], site)) == (401, "invalid_api_key")


def test_key_is_not_a_session_token(http_client, api_key):
    assert BearerClient(http_client, api_key["key"]).get("/changes").status_code == 401


def test_only_an_admin_manages_keys(supervisor, api_key):
    responses = [
        supervisor.post("/api-keys", {"name": "Mine"}),
        supervisor.get("/api-keys"),
        supervisor.request("DELETE", f"/api-keys/{api_key['id']}"),
    ]

    assert [get_refusal(response) for response in responses] == [(403, "admin_required")] * 3


def test_other_organisation_lists_no_keys(other_organisation, api_key):
    assert other_organisation.admin.get("/api-keys").json() == {"apiKeys": []}


def test_other_organisation_cannot_revoke_a_key(other_organisation, api_key):
    response = other_organisation.admin.request("DELETE", f"/api-keys/{api_key['id']}")

    assert get_refusal(response) == (404, "api_key_not_found")
