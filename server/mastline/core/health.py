from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from mastline.core.database import DatabaseSession
from mastline.core.schemas import ApiModel

router = APIRouter(tags=["operations"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
@router.head("/health", include_in_schema=False)
def check_health(session: DatabaseSession) -> HealthResponse:
    session.exec(select(literal(1)))
    return HealthResponse(status="ok")
