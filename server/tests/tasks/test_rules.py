import json
from datetime import date, datetime
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from mastline.tasks.checklist_schemas import ChecklistAnswerInput, ChecklistItem
from mastline.tasks.rules import compute_next_occurrence, compute_task_state, find_first_unmet_item


def parametrize_vectors(file_name):
    vectors = json.loads((Path(__file__).parents[1] / "vectors" / file_name).read_text())
    return pytest.mark.parametrize("vector", vectors, ids=lambda vector: vector["name"])


@parametrize_vectors("checklist_validation.json")
def test_checklist_validation_matches_the_vectors(vector):
    items = [ChecklistItem(**item) for item in vector["items"]]
    answers = {key: ChecklistAnswerInput(**answer) for key, answer in vector["answers"].items()}

    item = find_first_unmet_item(items, answers)

    actual = item and {"itemId": item.item_id, "code": item.code, "message": item.message}
    assert actual == vector["expected"]


@parametrize_vectors("recurrence.json")
def test_recurrence_matches_the_vectors(vector):
    occurrence = compute_next_occurrence(
        UUID(vector["seriesId"]), date.fromisoformat(vector["dueOn"]), vector["repeatDays"]
    )

    actual = occurrence and {"id": str(occurrence.id), "dueOn": occurrence.due_on.isoformat()}
    assert actual == vector["expected"]


@parametrize_vectors("task_status.json")
def test_task_state_matches_the_vectors(vector):
    state = compute_task_state(
        vector["status"],
        date.fromisoformat(vector["dueOn"]),
        ZoneInfo(vector["timeZone"]),
        datetime.fromisoformat(vector["now"]),
    )

    assert state == vector["expectedState"]
