from typing import Annotated

from fastapi import Depends, Request

from ninefold.dependencies import AppConfig
from ninefold.media.queue import JobQueue
from ninefold.media.storage import MediaStorage


async def get_storage(config: AppConfig) -> MediaStorage:
    return MediaStorage(config.media_directory)


async def get_job_queue(request: Request) -> JobQueue:
    job_queue: JobQueue = request.app.state.job_queue
    return job_queue


AppStorage = Annotated[MediaStorage, Depends(get_storage)]
AppJobQueue = Annotated[JobQueue, Depends(get_job_queue)]
