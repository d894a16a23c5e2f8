"""Factories for photos."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.device import SITE_POSITION


def build_image(image_format="JPEG", colour="teal", size=(64, 48), mode="RGB"):
    buffer = BytesIO()
    Image.new(mode, size, colour).save(buffer, image_format)
    return buffer.getvalue()


def upload_photo(device, owner_type, owner_id, content=None, **fields):
    """Return the response."""
    form = {
        "id": uuid4(),
        "ownerType": owner_type,
        "ownerId": owner_id,
        "takenAt": datetime.now(UTC).isoformat(),
        **SITE_POSITION,
        **fields,
    }
    return device.post(
        "/photos",
        data={name: str(value) for name, value in form.items()},
        files={"file": ("photo.jpg", build_image() if content is None else content, "image/jpeg")},
    )
