"""Factories for integration alarms."""


def build_alarm(**fields):
    return {
        "siteCode": "TWR-0142",
        "code": "MAINS_FAIL",
        "severity": "critical",
        "message": "Mains supply failed",
        **fields,
    }


def post_alarms(integration_client, alarms):
    """Return each item's status code."""
    response = integration_client.post("/integration/alarms", {"alarms": alarms})
    assert response.status_code == 200, response.text
    return [result["statusCode"] for result in response.json()["results"]]


def post_alarm(integration_client, **fields):
    assert post_alarms(integration_client, [build_alarm(**fields)]) == [200]


def list_open_alarms(device):
    return [alarm for alarm in device.list_records("alarm") if alarm["clearedAt"] is None]
