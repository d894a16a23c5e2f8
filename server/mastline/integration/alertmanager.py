"""Prometheus Alertmanager's webhook body, and its translation into alarms."""

from collections.abc import Sequence
from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, model_validator

from mastline.core.schemas import ApiModel, Code, Name, OptionalName, Text, Timestamp
from mastline.integration.batches import ItemList
from mastline.integration.schemas import IntegrationAlarm, normalise_severity
from mastline.models.base import Severity
from mastline.sites.lookup import SiteSummary
from mastline.tickets.rules import SEVERITY_RANKS


def drop_zero_time(value: object) -> object:
    """Alertmanager writes an unset time as Go's zero time."""
    return None if isinstance(value, str) and value.startswith("0001-01-01") else value


def convert_severity_label(value: object) -> object:
    """The label is free text, and Alertmanager would not show a refusal to anyone."""
    severity = normalise_severity(value)
    return severity if severity in ("critical", "major") else "minor"


AlertTime = Annotated[Timestamp | None, BeforeValidator(drop_zero_time)]


class AlertLabels(ApiModel):
    site: Code
    alertname: Name
    severity: Annotated[Severity, BeforeValidator(convert_severity_label)] = "minor"
    asset_serial: Annotated[OptionalName | None, Field(alias="asset_serial")] = None


class AlertAnnotations(ApiModel):
    summary: Text = ""
    description: Text = ""


class AlertmanagerAlert(ApiModel):
    status: Literal["firing", "resolved"]
    labels: AlertLabels
    annotations: AlertAnnotations | None = None
    starts_at: AlertTime = None
    ends_at: AlertTime = None

    @property
    def site_code(self) -> str:
        return self.labels.site

    @model_validator(mode="after")
    def require_end_of_resolved_alert(self) -> Self:
        if self.status == "resolved" and self.ends_at is None:
            raise ValueError("a resolved alert must have endsAt")
        return self

    def to_alarm(self) -> IntegrationAlarm:
        annotations = self.annotations or AlertAnnotations()
        return IntegrationAlarm(
            site_code=self.labels.site,
            code=self.labels.alertname,
            severity=self.labels.severity,
            message=annotations.summary or annotations.description,
            raised_at=self.starts_at,
            cleared_at=self.ends_at if self.status == "resolved" else None,
            asset_serial=self.labels.asset_serial,
        )


class AlertmanagerRequest(ApiModel):
    alerts: ItemList[AlertmanagerAlert]


def convert_alerts(
    alerts: Sequence[tuple[SiteSummary, AlertmanagerAlert]],
) -> list[tuple[SiteSummary, IntegrationAlarm]]:
    """Alerts that differ only in other labels are one alarm: the most severe that is firing."""
    alerts_by_alarm = {
        (site, alert.labels.alertname, alert.labels.asset_serial): alert
        for site, alert in sorted(alerts, key=lambda pair: _get_precedence(pair[1]))
    }
    return [(site, alert.to_alarm()) for (site, _, _), alert in alerts_by_alarm.items()]


def _get_precedence(alert: AlertmanagerAlert) -> tuple[bool, float]:
    if alert.status == "resolved" and alert.ends_at is not None:
        return (False, alert.ends_at.timestamp())
    return (True, SEVERITY_RANKS[alert.labels.severity])
