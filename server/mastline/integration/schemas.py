from typing import Annotated

from pydantic import BeforeValidator

from mastline.core.schemas import ApiModel, Code, Name, OptionalName, Text, Timestamp
from mastline.integration.batches import ItemList
from mastline.models.base import Severity


def normalise_severity(value: object) -> object:
    if not isinstance(value, str):
        return value
    name = value.strip().lower()
    return "minor" if name == "warning" else name


IntegrationSeverity = Annotated[Severity, BeforeValidator(normalise_severity)]


class IntegrationAlarm(ApiModel):
    """A clear if `clearedAt` is set, otherwise a raise."""

    site_code: Code
    code: Name
    severity: IntegrationSeverity
    message: Text | None = None
    raised_at: Timestamp | None = None
    cleared_at: Timestamp | None = None
    asset_serial: OptionalName | None = None


class IntegrationAlarmsRequest(ApiModel):
    alarms: ItemList[IntegrationAlarm]


class IntegrationTicket(ApiModel):
    site_code: Code
    title: Name
    severity: IntegrationSeverity
    description: Text | None = None
    alarm_code: OptionalName | None = None
    external_id: OptionalName | None = None


class IntegrationTicketsRequest(ApiModel):
    tickets: ItemList[IntegrationTicket]
