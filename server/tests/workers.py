"""Runs the server in separate processes."""

import multiprocessing
import socket
from contextlib import asynccontextmanager
from functools import partial
from typing import NamedTuple

import httpx2
import uvicorn

from dev.clock import AdjustableClock
from dev.sms import FakeSmsGateway
from tappa.main import UVICORN_OPTIONS, create_app
from tests.clock import START_TIME

REQUEST_TIMEOUT_SECONDS = 60


class Worker(NamedTuple):
    process: multiprocessing.Process
    client: httpx2.AsyncClient


def create_server(settings):
    clock = AdjustableClock()
    clock.set_time(START_TIME)
    app_factory = partial(create_app, settings, FakeSmsGateway(), clock)
    config = uvicorn.Config(app_factory, factory=True, log_config=None, **UVICORN_OPTIONS)
    return uvicorn.Server(config)


@asynccontextmanager
async def run_worker(settings):
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        host, port = server_socket.getsockname()
        process = multiprocessing.get_context("spawn").Process(
            target=create_server(settings).run, kwargs={"sockets": [server_socket]}
        )
        process.start()
    try:
        async with httpx2.AsyncClient(
            base_url=f"http://{host}:{port}", timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as client:
            yield Worker(process, client)
    finally:
        process.terminate()
        process.join()
