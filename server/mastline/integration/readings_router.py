from fastapi import APIRouter, Response

from mastline.accounts.dependencies import IntegrationContext
from mastline.integration.batches import IntegrationResponse, ItemBatch, build_results_response
from mastline.integration.readings_schemas import IntegrationReading, IntegrationReadingsRequest
from mastline.integration.sites import lock_item_sites
from mastline.readings.ingestion import IncomingReading, ingest_readings
from mastline.readings.rules import Observation

router = APIRouter(tags=["integration"])


@router.post("/integration/readings", response_model=IntegrationResponse)
def post_readings(request: IntegrationReadingsRequest, context: IntegrationContext) -> Response:
    """Store telemetry. An implausible reading succeeds and is flagged; a replay is stored once."""
    batch = ItemBatch(IntegrationReading, request.readings)
    readings = [
        IncomingReading(site_id=site.id, observation=Observation(item.at, item.get_values()))
        for site, item in lock_item_sites(context, batch)
    ]
    ingest_readings(context, readings, "integration")
    context.commit()
    return build_results_response(batch.results)
