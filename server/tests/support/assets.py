from uuid import uuid4


def build_asset(site, **fields):
    return {
        "id": str(uuid4()),
        "siteId": site["id"],
        "category": "active",
        "type": "Rectifier",
        "make": "Eltek",
        "serial": f"SN-{uuid4().hex[:8]}",
        **fields,
    }


def create_asset(device, site, **fields):
    """Return the asset's create payload."""
    asset = build_asset(site, **fields)
    device.apply("asset.create", asset)
    return asset


def list_asset_events(device, asset):
    """Return the replicated history, oldest first."""
    events = [
        event for event in device.list_records("assetEvent") if event["assetId"] == asset["id"]
    ]
    return sorted(events, key=lambda event: event["at"])
