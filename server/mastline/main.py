"""The ASGI application: `uvicorn mastline.main:app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from mastline.accounts import router as accounts
from mastline.alarms import router as alarms
from mastline.assets import router as assets
from mastline.core import health
from mastline.core.body_limit import BodyLimitMiddleware
from mastline.core.database import MAX_REQUEST_SESSION_COUNT
from mastline.core.error_handlers import register_error_handlers
from mastline.core.limits import MAX_IMPORT_BYTES, MAX_PHOTO_BYTES
from mastline.core.logs import configure_logging
from mastline.core.schemas import ErrorBody
from mastline.core.settings import get_settings
from mastline.core.settings_check import SettingsCheckMiddleware
from mastline.erp import router as erp
from mastline.fuel import router as fuel
from mastline.imports import router as imports
from mastline.integration import readings_router
from mastline.integration import router as integration
from mastline.integration.alarm_commits import create_alarm_committer
from mastline.scheduler import JOBS, run_scheduler
from mastline.sync import live
from mastline.sync import router as sync
from mastline.sync.live_hub import LiveHub
from mastline.tasks import router as tasks
from mastline.tickets import router as tickets
from mastline.web import router as web
from mastline.workflows import photo_router, team_router

ROUTERS = [
    health.router,
    integration.router,
    readings_router.router,
    sync.router,
    live.router,
    accounts.router,
    team_router.router,
    photo_router.router,
    assets.router,
    tickets.router,
    alarms.router,
    fuel.router,
    tasks.router,
    erp.router,
    imports.router,
    web.router,
]
UPLOAD_LIMITS = {
    "/photos": MAX_PHOTO_BYTES,
    "/imports/": MAX_IMPORT_BYTES,
    "/console/import": MAX_IMPORT_BYTES,
}


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_logging()
    # Otherwise each large page or batch makes the garbage collector scan every imported module.
    gc.freeze()
    app.state.session_semaphore = asyncio.Semaphore(MAX_REQUEST_SESSION_COUNT)
    app.state.alarm_committer = create_alarm_committer(app.state.session_semaphore)
    app.state.live_hub = LiveHub()
    with run_scheduler(JOBS.values()) if get_settings().scheduler_enabled else nullcontext():
        yield


def create_app() -> FastAPI:
    app = FastAPI(
        title="Mastline",
        version="1.0.0",
        lifespan=run_lifespan,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        # The interactive documentation loads scripts from a third-party host.
        docs=None,
    )
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware, upload_limits=UPLOAD_LIMITS)
    app.add_middleware(SettingsCheckMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


app = create_app()
