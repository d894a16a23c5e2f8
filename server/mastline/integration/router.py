import logging

from fastapi import APIRouter, Response
from fastapi.requests import HTTPConnection

from mastline.accounts.dependencies import ApiKeyCredentials, IntegrationContext
from mastline.integration.alertmanager import AlertmanagerAlert, AlertmanagerRequest, convert_alerts
from mastline.integration.batches import IntegrationResponse, ItemBatch, build_results_response
from mastline.integration.group_commit import GroupCommitter
from mastline.integration.schemas import (
    IntegrationAlarmsRequest,
    IntegrationTicket,
    IntegrationTicketsRequest,
)
from mastline.integration.service import ingest_alarms, ingest_tickets
from mastline.integration.sites import lock_item_sites

logger = logging.getLogger(__name__)
router = APIRouter(tags=["integration"])


@router.post("/integration/alarms", response_model=IntegrationResponse)
async def post_alarms(
    request: IntegrationAlarmsRequest, credentials: ApiKeyCredentials, connection: HTTPConnection
) -> Response:
    committer: GroupCommitter = connection.app.state.alarm_committer
    results = await committer.submit_items(credentials.credentials, request.alarms)
    return build_results_response(results)


@router.post("/integration/tickets", response_model=IntegrationResponse)
def post_tickets(request: IntegrationTicketsRequest, context: IntegrationContext) -> Response:
    batch = ItemBatch(IntegrationTicket, request.tickets)
    ingest_tickets(context, lock_item_sites(context, batch))
    context.commit()
    return build_results_response(batch.results)


@router.post("/integration/alertmanager", response_model=IntegrationResponse)
def post_alertmanager_alerts(request: AlertmanagerRequest, context: IntegrationContext) -> Response:
    batch = ItemBatch(AlertmanagerAlert, request.alerts)
    ingest_alarms(context, convert_alerts(lock_item_sites(context, batch)))
    context.commit()
    # Alertmanager discards the response body, so only the log can show a refusal.
    if errors := batch.list_errors():
        logger.warning(
            "refused %d alerts for org_id=%s; first: %r", len(errors), context.org_id, errors[0]
        )
    return build_results_response(batch.results)
