"""Photo files. They are named by their SHA-256, so a retry never replaces other content."""

import os
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from mastline.core.settings import get_settings


def get_photo_path(org_id: UUID, sha256: str) -> Path:
    return get_settings().media_directory / "photos" / str(org_id) / sha256[:2] / sha256


async def store_photo_file(path: Path, content: bytes) -> None:
    """Write atomically, and return only when the file would survive a power failure."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await run_in_threadpool(_sync_to_disk, temporary_path)
        await aiofiles.os.replace(temporary_path, path)
    except OSError:
        temporary_path.unlink(missing_ok=True)
        raise
    # Each directory from the file's up to the media directory may have a new entry.
    for directory in path.parents[:4]:
        await run_in_threadpool(_sync_to_disk, directory)


def _sync_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
