import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from ninefold.errors import ServiceUnavailableError


class AdmissionLimit:
    """Admits `capacity` requests at a time. Others wait in order, and get 503 at the timeout."""

    def __init__(self, capacity: int, queue_timeout_seconds: float) -> None:
        self._semaphore = asyncio.Semaphore(capacity)
        self._queue_timeout_seconds = queue_timeout_seconds

    @asynccontextmanager
    async def admit_request(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self._queue_timeout_seconds):
                await self._semaphore.acquire()
        except TimeoutError:
            raise ServiceUnavailableError("The server is busy.", code="overloaded") from None
        try:
            yield
        finally:
            self._semaphore.release()
