from uuid import UUID

import pytest


def save_settings(device, url, is_enabled=False):
    return device.request("PUT", "/erp/settings", {"erpExportEnabled": is_enabled, "url": url})


def test_export_is_off_by_default(admin):
    assert admin.get("/erp/settings").json() == {
        "erpExportEnabled": False,
        "url": None,
        "signingSecret": None,
        "nextRunAt": None,
    }


@pytest.mark.parametrize(
    ("url", "expected_status_code"),
    [
        ("https://erp.example/in", 200),
        ("http://localhost:9100/", 200),
        ("http://[::1]:9100/", 200),
        ("http://erp.example/in", 422),
        ("http://localhost.example/", 422),
        ("https://user:secret@erp.example/", 422),
        ("ftp://erp.example/", 422),
        ("erp.example", 422),
    ],
)
def test_address_must_be_https_except_on_loopback(admin, url, expected_status_code):
    assert save_settings(admin, url).status_code == expected_status_code


def test_refused_address_has_its_own_error_code(admin):
    assert save_settings(admin, "our erp").json()["code"] == "erp_url_invalid"


def test_export_cannot_be_turned_on_without_an_address(admin):
    assert save_settings(admin, None, is_enabled=True).json()["code"] == "erp_url_required"


def test_phones_learn_that_the_export_is_on_but_not_its_secret(admin, technician, receiver):
    [organisation] = technician.list_records("organisation")

    assert organisation["erpExportEnabled"] is True
    assert admin.get("/erp/settings").json()["signingSecret"] not in str(organisation)


def test_saving_again_keeps_the_secret(admin):
    secret = save_settings(admin, "https://erp.example/a").json()["signingSecret"]

    assert save_settings(admin, "https://erp.example/b").json()["signingSecret"] == secret


def test_rotation_replaces_the_secret(admin):
    secret = save_settings(admin, None).json()["signingSecret"]

    assert admin.post("/erp/settings/signing-secret").json()["signingSecret"] != secret


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/erp/settings"),
        ("PUT", "/erp/settings"),
        ("POST", "/erp/settings/signing-secret"),
        ("GET", "/erp/exports"),
        ("POST", "/erp/exports"),
        ("GET", f"/erp/exports/{UUID(int=1)}"),
        ("GET", f"/erp/exports/{UUID(int=1)}/records"),
    ],
    ids=lambda value: value[:22],
)
def test_supervisor_who_is_not_an_admin_is_refused(supervisor, method, path):
    assert supervisor.request(method, path).status_code == 403


def test_export_of_another_organisation_is_not_found(admin, other_organisation, receiver):
    export = admin.post("/erp/exports").json()

    response = other_organisation.admin.get(f"/erp/exports/{export['id']}/records")

    assert response.status_code == 404
