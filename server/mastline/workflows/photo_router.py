from typing import Annotated

from fastapi import APIRouter, File

from mastline.accounts.dependencies import UserContext
from mastline.photos.schemas import PhotoUploadForm, PhotoUploadResponse

router = APIRouter(tags=["photos"])


@router.post("/photos")
def upload_photo(
    form: Annotated[PhotoUploadForm, File()], context: UserContext
) -> PhotoUploadResponse:
    raise NotImplementedError
