from mastline.core.schemas import ApiModel, Code, Timestamp
from mastline.integration.batches import ItemList
from mastline.readings.schemas import Measures


class IntegrationReading(Measures):
    """`gridKwh` and `dgRunHours` are cumulative counters."""

    site_code: Code
    at: Timestamp


class IntegrationReadingsRequest(ApiModel):
    readings: ItemList[IntegrationReading]
