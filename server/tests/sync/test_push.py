from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from tests.support.device import build_mutation


def test_replayed_mutation_has_no_second_effect(admin, site):
    first_rename = build_mutation("site.update", {"id": site["id"], "name": "First"})
    admin.push([first_rename])
    admin.apply("site.update", {"id": site["id"], "name": "Second"})

    results = admin.push([first_rename])

    assert results == [{"id": first_rename["id"], "statusCode": 200}]
    assert admin.get_record("site", site["id"])["name"] == "Second"


def test_concurrent_replays_all_succeed_and_leave_one_record(organisation, admin):
    mutation = build_mutation("site.create", organisation.build_site())

    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(lambda _: admin.push([mutation])[0], range(8)))

    assert {result["statusCode"] for result in results} == {200}
    assert len(admin.list_records("site")) == 1


def test_invalid_mutation_fails_alone(organisation, admin):
    results = admin.push(
        [
            build_mutation("site.create", organisation.build_site(lat=91)),
            build_mutation("site.unknown", {}),
            "not an object",
            build_mutation("site.create", organisation.build_site()),
        ]
    )

    assert [result["statusCode"] for result in results] == [422, 422, 422, 200]


def test_refused_mutation_can_be_retried_with_the_same_id(organisation, admin, site):
    mutation = build_mutation("site.create", organisation.build_site(code=site["code"]))
    admin.push([mutation])
    admin.apply("site.update", {"id": site["id"], "code": "TWR-0143"})

    results = admin.push([mutation])

    assert results[0]["statusCode"] == 200
    assert len(admin.list_records("site")) == 2


def test_server_error_ends_the_batch(organisation, admin, db_session):
    db_session.exec(text("ALTER TABLE site ADD CONSTRAINT failure CHECK (name <> 'Failure')"))
    db_session.commit()
    names = ["Before", "Failure", "After"]

    results = admin.push(
        [build_mutation("site.create", organisation.build_site(name=name)) for name in names]
    )

    db_session.exec(text("ALTER TABLE site DROP CONSTRAINT failure"))
    db_session.commit()
    assert [result["statusCode"] for result in results] == [200, 500]


def test_more_than_500_mutations_are_refused(admin):
    body = {"deviceId": "d", "appVersion": "1", "mutations": [{}] * 501}

    response = admin.post("/sync", body)

    assert response.status_code == 422
    assert "500" in response.json()["message"]
