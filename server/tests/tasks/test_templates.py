import pytest

from tests.support.tasks import (
    PHOTO_ITEM,
    VOLTAGE_ITEM,
    build_task,
    build_template,
    complete_task,
    create_task,
    create_template,
    list_occurrences,
    submit_task,
)


def edit_items(device, template, items):
    return device.apply("checklistTemplate.update", {"id": template["id"], "items": items})


def test_first_version_has_the_template_id(supervisor, technician):
    template = create_template(supervisor)

    record = technician.get_record("checklistTemplate", template["id"])

    assert (record["version"], record["versionId"]) == (1, template["id"])
    assert record["items"] == [{**VOLTAGE_ITEM, "unit": ""}]


def test_editing_items_adds_a_version_with_the_mutation_id(supervisor):
    template = create_template(supervisor)

    mutation_id = edit_items(supervisor, template, [PHOTO_ITEM])

    record = supervisor.get_record("checklistTemplate", template["id"])
    assert (record["version"], record["versionId"], record["items"][0]["id"]) == (
        2,
        mutation_id,
        "panel",
    )


def test_earlier_version_stays_replicated_and_unchanged(supervisor, technician):
    template = create_template(supervisor)

    edit_items(supervisor, template, [PHOTO_ITEM])

    assert technician.get_record("checklistVersion", template["id"])["items"][0]["id"] == "voltage"


def test_renaming_adds_no_version(supervisor):
    template = create_template(supervisor)

    supervisor.apply("checklistTemplate.update", {"id": template["id"], "name": "Genset"})

    record = supervisor.get_record("checklistTemplate", template["id"])
    assert (record["name"], record["version"]) == ("Genset", 1)


@pytest.mark.parametrize(
    "items",
    [
        [],
        [VOLTAGE_ITEM, VOLTAGE_ITEM],
        [{**VOLTAGE_ITEM, "min": 61}],
        [{**PHOTO_ITEM, "max": 3}],
        [{**VOLTAGE_ITEM, "label": " "}],
        [{**VOLTAGE_ITEM, "id": str(index)} for index in range(201)],
    ],
    ids=["empty", "duplicate id", "inverted range", "range on a photo", "blank label", "too many"],
)
def test_invalid_items_are_refused(supervisor, items):
    result = supervisor.send("checklistTemplate.create", build_template(items=items))

    assert result["statusCode"] == 422


@pytest.mark.parametrize("verb", ["create", "update", "archive"])
def test_technician_cannot_manage_templates(supervisor, technician, verb):
    template = create_template(supervisor)

    assert technician.send(f"checklistTemplate.{verb}", template)["statusCode"] == 403


def test_template_of_another_organisation_is_not_found(supervisor, other_organisation):
    template = create_template(other_organisation.admin)

    assert supervisor.send("checklistTemplate.update", template)["statusCode"] == 404


def test_archived_template_cannot_be_scheduled(supervisor, site):
    template = create_template(supervisor)
    supervisor.apply("checklistTemplate.archive", template)

    result = supervisor.send("scheduledTask.create", build_task(site, template))

    assert result["error"]["message"] == "This checklist has been archived"


def test_archived_template_cannot_be_edited(supervisor):
    template = create_template(supervisor)
    supervisor.apply("checklistTemplate.archive", template)

    assert supervisor.send("checklistTemplate.update", template)["statusCode"] == 409


def test_task_of_an_archived_template_still_runs_and_repeats(supervisor, technician, site):
    template = create_template(supervisor)
    task = create_task(supervisor, site, template, dueOn="2027-03-01", repeatDays=7)
    supervisor.apply("checklistTemplate.archive", template)

    complete_task(technician, task)

    assert list_occurrences(technician) == [("2027-03-01", "done"), ("2027-03-08", "scheduled")]


@pytest.mark.parametrize("version_field", ["templateVersion", "templateVersionId"])
def test_edit_during_an_offline_run_does_not_fail_the_submission(
    supervisor, technician, site, version_field
):
    template = create_template(supervisor)
    task = create_task(supervisor, site, template)
    first_version = {"templateVersion": 1, "templateVersionId": template["id"]}[version_field]
    edit_items(supervisor, template, [VOLTAGE_ITEM, PHOTO_ITEM])

    technician.apply("scheduledTask.start", {"id": task["id"], version_field: first_version})
    result = submit_task(technician, task)

    assert result["statusCode"] == 200


def test_offline_edit_is_started_by_id_despite_a_concurrent_edit(admin, supervisor, site):
    template = create_template(supervisor)
    task = create_task(supervisor, site, template)
    edit_items(admin, template, [PHOTO_ITEM])
    version_id = edit_items(supervisor, template, [{**VOLTAGE_ITEM, "max": 55}])

    supervisor.apply(
        "scheduledTask.start",
        {"id": task["id"], "templateVersionId": version_id, "templateVersion": 2},
    )

    assert supervisor.get_record("scheduledTask", task["id"])["templateVersionId"] == version_id


def test_start_defaults_to_the_current_version(supervisor, technician, site):
    template = create_template(supervisor)
    task = create_task(supervisor, site, template)
    version_id = edit_items(supervisor, template, [PHOTO_ITEM])

    technician.apply("scheduledTask.start", {"id": task["id"]})

    assert technician.get_record("scheduledTask", task["id"])["templateVersionId"] == version_id


def test_start_refuses_a_version_of_another_template(supervisor, technician, site):
    task = create_task(supervisor, site)
    other_template = create_template(supervisor)

    result = technician.send(
        "scheduledTask.start", {"id": task["id"], "templateVersionId": other_template["id"]}
    )

    assert result["error"]["code"] == "checklist_version_not_found"
