from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from mastline.core.database import get_engine
from tests.support.alarms import build_alarm, list_open_alarms, post_alarm, post_alarms
from tests.support.tickets import apply_transition

pytestmark = pytest.mark.usefixtures("site")


def build_ticket_item(**fields):
    return {"siteCode": "TWR-0142", "title": "Fence is damaged", "severity": "Major", **fields}


def post_tickets(integration_client, tickets):
    response = integration_client.post("/integration/tickets", {"tickets": tickets})
    return [result["statusCode"] for result in response.json()["results"]]


def count_statements(integration_client, alarms):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    try:
        post_alarms(integration_client, alarms)
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize(
    "invalid_item",
    [
        build_alarm(severity="urgent"),
        build_alarm(code=""),
        build_alarm(message="a\x00b"),
        build_alarm(raisedAt="2026-03-01T12:00:00"),
        build_alarm(raisedAt="9999-12-31T23:59:59Z"),
        "alarm",
        None,
    ],
)
def test_invalid_alarm_fails_alone(integration_client, admin, invalid_item):
    assert post_alarms(integration_client, [invalid_item, build_alarm()]) == [422, 200]
    assert len(list_open_alarms(admin)) == 1


def test_alarm_for_an_unknown_site_fails_alone_with_its_reason(integration_client):
    alarms = [build_alarm(), build_alarm(siteCode="TWR-9")]

    results = integration_client.post("/integration/alarms", {"alarms": alarms}).json()["results"]

    assert results[0] == {"statusCode": 200}
    assert results[1]["error"]["message"] == "No site has the code TWR-9"


@pytest.mark.parametrize(("severity", "expected"), [("CRITICAL", "critical"), ("Warning", "minor")])
def test_severity_and_site_code_ignore_case(integration_client, admin, severity, expected):
    post_alarm(integration_client, siteCode=" twr-0142 ", severity=severity)

    assert list_open_alarms(admin)[0]["severity"] == expected


def test_message_keeps_special_characters(integration_client, admin):
    message = 'Café "A" \\ :org_id %s 🔥'

    post_alarm(integration_client, message=message)

    assert list_open_alarms(admin)[0]["message"] == message


def test_key_of_another_organisation_cannot_reach_the_site(other_organisation):
    assert post_alarms(other_organisation.create_integration_client(), [build_alarm()]) == [404]


@pytest.mark.parametrize("name", ["alarms", "tickets", "alertmanager"])
def test_session_token_is_not_an_api_key(admin, name):
    body = {"alarms": [], "tickets": [], "alerts": []}

    assert admin.post(f"/integration/{name}", body).status_code == 401


def test_empty_batch_has_no_results(integration_client):
    assert post_alarms(integration_client, []) == []


def test_more_than_1000_items_are_refused(integration_client):
    response = integration_client.post("/integration/alarms", {"alarms": [build_alarm()] * 1001})

    assert response.status_code == 422
    assert "1000" in response.json()["message"]


def test_1000_alarms_take_as_many_statements_as_one(integration_client):
    single_count = count_statements(integration_client, [build_alarm()])
    alarms = [build_alarm(code=f"CODE_{index}") for index in range(1000)]

    assert count_statements(integration_client, alarms) == single_count


def test_posted_ticket_is_open_and_automatic(integration_client, admin):
    post_tickets(integration_client, [build_ticket_item()])

    [ticket] = admin.list_records("ticket")
    assert (ticket["status"], ticket["source"], ticket["severity"]) == ("open", "auto", "major")


def test_invalid_ticket_fails_alone(integration_client):
    items = [build_ticket_item(title=""), build_ticket_item(siteCode="X"), build_ticket_item()]

    assert post_tickets(integration_client, items) == [422, 404, 200]


def test_tickets_without_identifiers_are_all_created(integration_client, admin):
    post_tickets(integration_client, [build_ticket_item(externalId="", alarmCode="")] * 2)

    assert sorted(ticket["number"] for ticket in admin.list_records("ticket")) == [1, 2]


@pytest.mark.parametrize("identifier", [{"externalId": "INC-1"}, {"alarmCode": "FENCE"}])
def test_concurrent_duplicates_create_one_ticket(integration_client, admin, identifier):
    items = [build_ticket_item(**identifier)] * 2

    with ThreadPoolExecutor(5) as executor:
        results = list(executor.map(lambda _: post_tickets(integration_client, items), range(5)))

    assert results == [[200, 200]] * 5
    assert len(admin.list_records("ticket")) == 1


def test_replay_of_a_deduplicated_ticket_creates_nothing_later(integration_client, admin):
    item = build_ticket_item(alarmCode="MAINS_FAIL", externalId="INC-1")
    post_alarm(integration_client)
    post_tickets(integration_client, [item])
    apply_transition(admin, admin.list_records("ticket")[0], "cancel")

    post_tickets(integration_client, [item])

    assert [ticket["status"] for ticket in admin.list_records("ticket")] == ["cancelled"]


def test_posted_ticket_prevents_the_auto_ticket_of_its_alarm(integration_client, admin):
    post_tickets(integration_client, [build_ticket_item(alarmCode="MAINS_FAIL")])

    post_alarm(integration_client)

    [ticket] = admin.list_records("ticket")
    assert ticket["alarmId"] == list_open_alarms(admin)[0]["id"]
