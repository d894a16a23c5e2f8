"""`/live`: a WebSocket that tells a phone when to pull. It carries no records."""

import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from mastline.accounts.sessions import authenticate_token, build_session_expired_error
from mastline.changes.actor import Actor
from mastline.core.database import open_session
from mastline.core.errors import UnauthenticatedError
from mastline.core.schemas import ApiModel
from mastline.sync.live_hub import LiveHub, Subscriber

AUTHENTICATION_TIMEOUT_S = 5.0
HEARTBEAT_INTERVAL_S = 25.0
CLOSE_CODE_UNAUTHENTICATED = 4401
CLOSE_CODE_AUTHENTICATION_TIMEOUT = 4408

router = APIRouter()


class AuthenticationMessage(ApiModel):
    token: str


@router.websocket("/live")
async def serve_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            actor = await _authenticate(websocket)
        except UnauthenticatedError as error:
            await websocket.close(CLOSE_CODE_UNAUTHENTICATED, error.body.code)
        except TimeoutError:
            await websocket.close(CLOSE_CODE_AUTHENTICATION_TIMEOUT, "authentication_timeout")
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable")
        else:
            await _serve_subscriber(websocket, actor)


async def _authenticate(websocket: WebSocket) -> Actor:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S):
        event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    try:
        message = AuthenticationMessage.model_validate_json(event.get("text") or "")
    except ValidationError as error:
        raise build_session_expired_error("first message has no token") from error
    # A live connection must not keep a pooled database connection, so it cannot use the dependency.
    async with websocket.app.state.session_semaphore:
        return await run_in_threadpool(_load_actor, message.token)


def _load_actor(token: str) -> Actor:
    with open_session() as session:
        return authenticate_token(session, token)


async def _serve_subscriber(websocket: WebSocket, actor: Actor) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    async with hub.subscribe(actor) as subscriber, anyio.create_task_group() as task_group:

        async def cancel_on_disconnect() -> None:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            task_group.cancel_scope.cancel()

        task_group.start_soon(cancel_on_disconnect)
        await hub.wait_until_listening()
        with suppress(WebSocketDisconnect):
            await _send_messages(websocket, subscriber)
        task_group.cancel_scope.cancel()


async def _send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    await websocket.send_json({"type": "ready"})
    heartbeat_time = anyio.current_time() + HEARTBEAT_INTERVAL_S
    while True:
        with anyio.CancelScope(deadline=heartbeat_time):
            await subscriber.signal.wait()
        if subscriber.error is not None:
            await websocket.close(CLOSE_CODE_UNAUTHENTICATED, subscriber.error.body.code)
            return
        if subscriber.signal.is_set():
            subscriber.signal.clear()
            await websocket.send_json({"type": "pull"})
        if anyio.current_time() >= heartbeat_time:
            await websocket.send_json({"type": "heartbeat"})
            heartbeat_time = anyio.current_time() + HEARTBEAT_INTERVAL_S
