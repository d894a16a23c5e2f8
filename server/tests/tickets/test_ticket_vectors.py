from datetime import datetime

from mastline.core.errors import ApiError
from mastline.tickets.rules import TRANSITIONS, TransitionFacts, compute_due_at, validate_transition
from tests.support.vectors import parametrize_vectors


def evaluate_transition(action, facts):
    try:
        validate_transition(action, facts)
    except ApiError as error:
        return None, {"code": error.body.code, "message": error.body.message}
    return TRANSITIONS[action].status_to, None


@parametrize_vectors("ticket_transitions")
def test_transition(case):
    facts = TransitionFacts(
        status=case["status"],
        severity=case["severity"],
        is_supervisor=case["actorRole"] == "supervisor",
        is_assignee=case["isAssignee"],
        has_photo=case["photoCount"] > 0,
        was_started=case["wasStarted"],
    )

    result = evaluate_transition(case["action"], facts)

    assert result == (case["expectedStatus"], case["expectedError"])


@parametrize_vectors("ticket_due_times")
def test_due_time(case):
    due_at = compute_due_at(case["severity"], datetime.fromisoformat(case["createdAt"]))

    assert due_at == datetime.fromisoformat(case["expectedDueAt"])
