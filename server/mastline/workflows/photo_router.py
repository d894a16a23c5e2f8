from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from mastline.accounts.dependencies import CurrentActor, UserContext
from mastline.core.database import DatabaseSession
from mastline.photos.schemas import PhotoUploadForm, PhotoUploadResponse
from mastline.photos.service import get_readable_photo
from mastline.photos.storage import get_photo_path, store_photo_file
from mastline.workflows.photo_upload import build_photo, is_replayed_upload, save_photo

PHOTO_HEADERS = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}

router = APIRouter(tags=["photos"])


@router.post("/photos")
async def upload_photo(
    form: Annotated[PhotoUploadForm, File()], context: UserContext
) -> PhotoUploadResponse:
    content = await form.file.read()
    photo = await run_in_threadpool(build_photo, context, form, content)
    if not await run_in_threadpool(is_replayed_upload, context.session, photo):
        await store_photo_file(get_photo_path(photo.org_id, photo.sha256), content)
        await run_in_threadpool(save_photo, context, photo)
        await run_in_threadpool(context.commit)
    return PhotoUploadResponse(url=photo.url)


@router.get("/photos/{photo_id}", response_class=FileResponse)
def download_photo(photo_id: UUID, actor: CurrentActor, session: DatabaseSession) -> FileResponse:
    photo = get_readable_photo(session, actor, photo_id)
    return FileResponse(
        get_photo_path(photo.org_id, photo.sha256),
        media_type=photo.media_type,
        headers=PHOTO_HEADERS,
    )
