"""Runs the server in separate processes."""

import multiprocessing
import socket
from contextlib import asynccontextmanager

import httpx2
import uvicorn

from dev.sms import FakeSmsGateway
from tappa.main import UVICORN_OPTIONS, create_app
from tests.clock import FrozenClock

REQUEST_TIMEOUT_SECONDS = 60


def serve_app(settings, server_socket):
    app = create_app(settings, FakeSmsGateway(), FrozenClock())
    uvicorn.Server(uvicorn.Config(app, **UVICORN_OPTIONS)).run(sockets=[server_socket])


@asynccontextmanager
async def run_worker(settings):
    """Yield a client of a new server process."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        host, port = server_socket.getsockname()
        process = multiprocessing.get_context("spawn").Process(
            target=serve_app, args=(settings, server_socket)
        )
        process.start()
    try:
        async with httpx2.AsyncClient(
            base_url=f"http://{host}:{port}", timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as client:
            yield client
    finally:
        process.terminate()
        process.join()
