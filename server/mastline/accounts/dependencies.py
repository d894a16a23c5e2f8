"""FastAPI dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mastline.accounts.api_keys import begin_integration_write
from mastline.accounts.sessions import authenticate_token
from mastline.changes.actor import Actor
from mastline.changes.context import UserWriteContext, WriteContext, begin_user_write
from mastline.core.database import DatabaseSession

SessionCredentials = Annotated[
    HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="SessionToken"))
]
ApiKeyCredentials = Annotated[
    HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="ApiKey"))
]


def provide_actor(credentials: SessionCredentials, session: DatabaseSession) -> Actor:
    return authenticate_token(session, credentials.credentials)


CurrentActor = Annotated[Actor, Depends(provide_actor)]


async def provide_user_context(actor: CurrentActor, session: DatabaseSession) -> UserWriteContext:
    return begin_user_write(session, actor)


def provide_integration_context(
    credentials: ApiKeyCredentials, session: DatabaseSession
) -> WriteContext:
    return begin_integration_write(session, credentials.credentials)


UserContext = Annotated[UserWriteContext, Depends(provide_user_context)]
IntegrationContext = Annotated[WriteContext, Depends(provide_integration_context)]


async def provide_client_address(request: Request) -> str:
    """Behind a trusted proxy, uvicorn has already replaced this with the forwarded address."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(provide_client_address)]
