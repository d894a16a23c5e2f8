import hashlib
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from mastline.core.limits import MAX_PHOTO_BYTES
from mastline.models.photos import Photo
from mastline.photos.storage import get_photo_path
from tests.support.photos import build_image, upload_photo
from tests.support.tasks import create_task
from tests.support.tickets import apply_transition, create_ticket


@pytest.fixture
def ticket_id(admin, site):
    return create_ticket(admin, site)["id"]


@pytest.mark.parametrize(
    ("image_format", "media_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/webp")],
)
def test_photo_is_served_with_the_type_of_its_content(
    admin, technician, ticket_id, image_format, media_type
):
    content = build_image(image_format)
    url = upload_photo(technician, "ticket", ticket_id, content).json()["url"]

    response = admin.get(url)

    assert (response.content, response.headers["content-type"]) == (content, media_type)


def test_photo_reaches_the_replica_with_its_position(admin, technician, ticket_id):
    upload_photo(technician, "ticket", ticket_id)

    [photo] = admin.list_records("photo")
    assert (photo["ownerId"], photo["uploadedBy"], photo["lat"]) == (
        ticket_id,
        technician.id,
        6.6018,
    )


def test_photo_stores_its_checksum(admin, ticket_id, db_session):
    photo_id = uuid4()

    upload_photo(admin, "ticket", ticket_id, id=photo_id)

    assert db_session.get(Photo, photo_id).sha256 == hashlib.sha256(build_image()).hexdigest()


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        build_image("GIF"),
        build_image("JPEG", size=(800, 600))[:-2000],
        build_image("PNG")[:-20],
        build_image("WEBP")[:-10],
    ],
    ids=["empty", "svg", "gif", "truncated jpeg", "truncated png", "truncated webp"],
)
def test_content_that_is_not_a_complete_photo_is_refused(admin, ticket_id, content):
    assert upload_photo(admin, "ticket", ticket_id, content).json()["code"] == "invalid_photo"


def test_photo_over_50_megapixels_is_refused(admin, ticket_id):
    content = build_image("PNG", colour=0, size=(8000, 6300), mode="1")

    response = upload_photo(admin, "ticket", ticket_id, content)

    assert response.json()["message"] == "This photo is larger than the limit of 50 megapixels"


def test_photo_over_15_mb_is_refused(admin, ticket_id):
    content = build_image().ljust(MAX_PHOTO_BYTES + 1, b"\0")

    assert upload_photo(admin, "ticket", ticket_id, content).status_code == 413


def test_concurrent_replays_store_one_photo(admin, ticket_id):
    photo_id = uuid4()

    with ThreadPoolExecutor(5) as executor:
        responses = executor.map(
            lambda _: upload_photo(admin, "ticket", ticket_id, id=photo_id), range(5)
        )

    assert [response.status_code for response in responses] == [200] * 5
    assert len(admin.list_records("photo")) == 1


def test_replay_cannot_replace_the_content(admin, ticket_id):
    photo_id = uuid4()
    upload_photo(admin, "ticket", ticket_id, id=photo_id)

    upload_photo(admin, "ticket", ticket_id, build_image(colour="red"), id=photo_id)

    assert admin.get(f"/photos/{photo_id}").content == build_image()


def test_id_of_another_owner_photo_is_refused(admin, site, ticket_id):
    photo_id = uuid4()
    upload_photo(admin, "ticket", ticket_id, id=photo_id)

    response = upload_photo(admin, "ticket", create_ticket(admin, site)["id"], id=photo_id)

    assert response.status_code == 409


def test_failed_file_write_stores_no_record(organisation, admin, ticket_id):
    path = get_photo_path(organisation.id, hashlib.sha256(build_image()).hexdigest())
    path.mkdir(parents=True)

    with pytest.raises(IsADirectoryError):
        upload_photo(admin, "ticket", ticket_id)

    assert admin.list_records("photo") == []


@pytest.mark.parametrize("owner_type", ["ticket", "task", "fuel"])
def test_owner_must_exist(admin, owner_type):
    assert upload_photo(admin, owner_type, uuid4()).json()["code"] == "photo_owner_not_found"


def test_owner_out_of_scope_is_not_found(other_organisation, ticket_id):
    response = upload_photo(other_organisation.admin, "ticket", ticket_id)

    assert response.json()["code"] == "photo_owner_not_found"


def test_reassigned_technician_can_still_upload(organisation, admin, technician):
    ticket = create_ticket(admin, organisation.create_site(), assigneeId=technician.id)
    apply_transition(admin, ticket, "assign", assigneeId=organisation.create_user("technician").id)

    assert upload_photo(technician, "ticket", ticket["id"]).status_code == 200


def test_task_accepts_a_photo(admin, technician, site):
    assert upload_photo(technician, "task", create_task(admin, site)["id"]).status_code == 200


def test_receipt_approves_its_pending_fill(admin, technician, site):
    fill = {
        "id": uuid4(),
        "siteId": site["id"],
        "litres": 300,
        "levelBeforePct": 20,
        "levelAfterPct": 50,
        "hourMeter": 100,
        "receiptPhotoId": uuid4(),
    }
    technician.apply("fuelFill.create", fill)

    upload_photo(technician, "fuel", fill["id"], id=fill["receiptPhotoId"])

    assert admin.get_record("fuelFill", fill["id"])["validation"] == "approved"


def test_download_is_limited_to_the_site_users(organisation, other_organisation, admin, ticket_id):
    url = upload_photo(admin, "ticket", ticket_id).json()["url"]
    clients = [organisation.create_user("technician"), other_organisation.admin, admin.http_client]

    assert [client.get(url).status_code for client in clients] == [404, 404, 401]
