import os

import uvicorn
from fastapi import FastAPI

from dev.clock import AdjustableClock
from dev.logging import configure_development_logging
from dev.routes import create_dev_router
from dev.sms import ConsoleSmsGateway
from tappa.core.settings import Settings
from tappa.main import UVICORN_OPTIONS, create_app

HOST = "127.0.0.1"
PORT = int(os.environ.get("API_PORT", "8000"))
PUBLIC_URL = f"http://{HOST}:{PORT}"


def create_dev_app(settings: Settings, clock: AdjustableClock) -> FastAPI:
    sms_gateway = ConsoleSmsGateway()
    app = create_app(settings, sms_gateway, clock)
    app.include_router(create_dev_router(sms_gateway, clock))
    return app


def serve_app(app: FastAPI, *, log_level: str = "info") -> None:
    configure_development_logging()
    uvicorn.run(app, host=HOST, port=PORT, log_level=log_level, **UVICORN_OPTIONS)
