import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from psycopg.errors import DeadlockDetected, SerializationFailure
from sqlalchemy import URL, AdaptedConnection, event, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession
from tenacity import AsyncRetrying, retry_if_exception, stop_after_attempt, wait_random_exponential

MAX_TRANSACTION_ATTEMPTS = 10
MIN_RETRY_WAIT_SECONDS = 0.02
MAX_RETRY_WAIT_SECONDS = 1
CONNECTION_TIMEOUT_SECONDS = 10
# psycopg keeps 100 by default, which is fewer than this server runs.
MAX_PREPARED_STATEMENT_COUNT = 400

POSTGRESQL_SETTINGS = {
    # Favours index scans: under SERIALIZABLE, a sequential scan conflicts with every writer.
    "random_page_cost": 1.1,
    # The high estimated cost of PostGIS functions triggers these two, and they take longer to start
    # than any query of this server runs.
    "jit": "off",
    "max_parallel_workers_per_gather": 0,
    # The least similarity at which place search matches a misspelt name.
    "pg_trgm.similarity_threshold": 0.4,
}
CONNECTION_OPTIONS = " ".join(f"-c {name}={value}" for name, value in POSTGRESQL_SETTINGS.items())

ResultT = TypeVar("ResultT")
Operation = Callable[[AsyncSession], Awaitable[ResultT]]


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def is_transaction_conflict(error: BaseException) -> bool:
    return isinstance(error, DBAPIError) and isinstance(
        error.orig, SerializationFailure | DeadlockDetected
    )


class Database:
    """The connection pool, and the only code that begins and commits transactions."""

    def __init__(self, database_url: str, *, pool_size: int = 1) -> None:
        self.engine = create_async_engine(
            build_sqlalchemy_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            pool_timeout=CONNECTION_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
            isolation_level="AUTOCOMMIT",
            connect_args={
                "options": CONNECTION_OPTIONS,
                "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
                # Every rollback drops the prepared statements, so prepare each at its second use.
                "prepare_threshold": 1,
            },
        )
        event.listen(self.engine.sync_engine, "connect", _configure_connection)
        self._serializable_engine = self.engine.execution_options(isolation_level="SERIALIZABLE")
        # The pool lets new requests overtake waiting ones, which then time out. This queue is FIFO.
        self._connection_slots = asyncio.Semaphore(pool_size)

    async def run_read(self, operation: Operation[ResultT]) -> ResultT:
        """Run `operation` without BEGIN and COMMIT. Each statement has its own snapshot."""
        async with self._open_session(self.engine) as session:
            return await operation(session)

    async def run_write(self, operation: Operation[ResultT]) -> ResultT:
        """Run `operation` in a SERIALIZABLE transaction, and again after each conflict.

        `operation` must therefore have no effect outside the database.
        """
        retrying = AsyncRetrying(
            retry=retry_if_exception(is_transaction_conflict),
            stop=stop_after_attempt(MAX_TRANSACTION_ATTEMPTS),
            wait=wait_random_exponential(MIN_RETRY_WAIT_SECONDS, MAX_RETRY_WAIT_SECONDS),
            reraise=True,
        )
        return await retrying(self._run_transaction, operation)

    async def aclose(self) -> None:
        await self.engine.dispose()

    async def _run_transaction(self, operation: Operation[ResultT]) -> ResultT:
        async with self._open_session(self._serializable_engine) as session, session.begin():
            return await operation(session)

    @asynccontextmanager
    async def _open_session(self, engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
        try:
            async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS):
                await self._connection_slots.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(
                f"No connection within {CONNECTION_TIMEOUT_SECONDS} s"
            ) from error

        try:
            async with AsyncSession(engine, expire_on_commit=False) as session:
                yield session
        finally:
            self._connection_slots.release()


def _configure_connection(connection: AdaptedConnection, _pool_entry: object) -> None:
    connection.driver_connection.prepared_max = MAX_PREPARED_STATEMENT_COUNT
